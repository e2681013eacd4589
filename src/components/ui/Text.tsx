import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  fontFamilies,
  textVariants,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/theme';

export const MAX_FONT_SCALE = 1.6;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** Equal-width digits, for figures that change or align in columns. */
  tabular?: boolean;
  ref?: Ref<NativeText>;
}

/** Font and colour come from the props; `className` is for layout. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  tabular,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const { weight: defaultWeight, ...metrics } = textVariants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        metrics,
        { color: colors[color], fontFamily: fontFamilies[weight ?? defaultWeight] },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
