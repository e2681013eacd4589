import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, iconStrokeWidth, useTheme, type ColorName } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ icon: Glyph, color = 'text', size = 22, filled }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={filled ? colors[color] : 'none'}
        strokeWidth={iconStrokeWidth}
      />
    </View>
  );
}

/** An icon on a rounded square of the same colour; `size` is the size of the square. */
export function IconTile({ icon, color = 'tint', size = 40, filled }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: applyOpacity(colors[color], 0.12),
      }}
    >
      <Icon icon={icon} color={color} size={Math.round(size * 0.54)} filled={filled} />
    </View>
  );
}
