import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, TextInput, View, type TextInputProps } from 'react-native';

import { fontFamilies, textVariants, useTheme } from '@/theme';

import { Icon } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, as search fields do. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: LucideIcon;
  /** Shown after the text: a unit or a button. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled text input for screens and sheets. */
export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  trailing,
  onFocus,
  onBlur,
  className = '',
  style,
  ...props
}: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet avoids the keyboard only while one of its inputs is registered as the target.
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  const idleBorder = isFocused ? 'border-tint' : 'border-separator';
  const message = error ?? hint;

  // Neither VoiceOver nor TalkBack reads out a text because its role is `alert`.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <Text variant="footnote" weight="semibold" color="secondary">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-input border-[1.5px] bg-field px-3 ${error ? 'border-error' : idleBorder}`}
      >
        {icon && <Icon icon={icon} size={20} color="secondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.tint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 py-2.5 ${props.multiline ? 'min-h-32' : 'min-h-[46px]'}`}
          style={[
            {
              color: colors.text,
              fontFamily: fontFamilies.regular,
              fontSize: textVariants.body.fontSize,
              outlineWidth: 0,
              outlineStyle: 'solid',
            },
            style,
          ]}
          onFocus={(event) => {
            const { target } = event.nativeEvent;
            keyboardState?.set({ ...keyboardState.get(), target });
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="footnote"
          color={error ? 'error' : 'secondary'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}
