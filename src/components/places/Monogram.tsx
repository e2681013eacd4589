import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { applyOpacity, useTheme, type ColorName } from '@/theme';

const MONOGRAM_COLORS: ColorName[] = ['tint', 'charger', 'club', 'camping', 'star'];

/** An operator's initial on a colour that is derived from the name, in place of a logo. */
export function Monogram({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const { colors } = useTheme();
  const characters = [...name.trim().toUpperCase()];
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const color = MONOGRAM_COLORS[checksum % MONOGRAM_COLORS.length] ?? 'tint';
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-button"
      style={{ width: size, height: size, backgroundColor: applyOpacity(colors[color], 0.12) }}
    >
      <Text variant="title3" weight="bold" color={color} allowFontScaling={false}>
        {characters[0]}
      </Text>
    </View>
  );
}
