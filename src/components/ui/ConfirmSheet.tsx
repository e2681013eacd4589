import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The owner hides the sheet when the action is complete. */
  onConfirm: () => void;
  /** Defaults to `onClose`. */
  onCancel?: () => void;
  destructive?: boolean;
  loading?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  destructive,
  loading,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      <Text color="secondary">{message}</Text>
      <View className="gap-2">
        <Button
          label={confirmLabel}
          variant={destructive ? 'destructive' : 'primary'}
          loading={loading}
          onPress={() => onConfirm()}
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="neutral"
          onPress={() => (onCancel ?? sheet.onClose)()}
        />
      </View>
    </Sheet>
  );
}
