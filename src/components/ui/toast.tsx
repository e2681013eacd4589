import type { ReactNode } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { i18n } from '@/i18n';
import { getErrorMessage } from '@/i18n/errorMessages';
import { floatingShadow, ThemeScope } from '@/theme';

import { useTabBarClearance } from './TabBar';
import { Text } from './Text';

interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(message: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    props: { action },
    visibilityTime: action ? 6000 : 3500,
  });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast(message, { label: i18n.t('actions.undo'), onPress: onUndo });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}

function ToastMessage({ message, action }: { message?: string; action?: ToastAction }): ReactNode {
  return (
    <ThemeScope scheme="dark" className="w-full max-w-lg px-4">
      <View
        role="alert"
        className="min-h-[52px] flex-row items-center rounded-card bg-separator pl-4 pr-1"
        style={floatingShadow}
      >
        <Text variant="footnote" weight="medium" className="flex-1 py-3 pr-3">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            className="min-h-11 justify-center px-3 active:opacity-60"
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
          >
            <Text variant="footnote" weight="bold" color="tint">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </ThemeScope>
  );
}

const toastConfig: ToastConfig = {
  message: ({ isVisible, text1, props }) =>
    isVisible ? <ToastMessage message={text1} action={props.action} /> : null,
};

/** Displays toasts. Rendered once, at the root. */
export function ToastHost(): ReactNode {
  return (
    <Toast
      config={toastConfig}
      type="message"
      position="bottom"
      bottomOffset={useTabBarClearance() + 12}
    />
  );
}
