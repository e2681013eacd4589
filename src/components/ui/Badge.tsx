import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, useTheme, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: LucideIcon;
  solid?: boolean;
}

export function Badge({ label, color = 'secondary', icon, solid = false }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = solid ? 'onTint' : color;
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-badge px-2 py-[3px]"
      style={{ backgroundColor: applyOpacity(colors[color], solid ? 1 : 0.09) }}
    >
      {icon && <Icon icon={icon} size={13} color={contentColor} />}
      <Text
        variant="caption"
        weight="semibold"
        color={contentColor}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
