import type { LucideIcon } from 'lucide-react-native';
import { use, type ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { floatingShadow, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { LARGE_TARGET_SIZE, LargeTargetsContext } from './LargeTargets';
import { Text } from './Text';

const backgrounds = {
  plain: 'bg-transparent',
  filled: 'bg-field',
  floating: 'bg-card',
  primary: 'bg-tint',
};

interface IconButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  /** `floating` and `primary` cast a shadow, for use over the map. */
  variant?: keyof typeof backgrounds;
  color?: ColorName;
  size?: number;
  filled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'primary' ? 'onTint' : 'text',
  size: defaultSize = 44,
  filled,
  badgeCount = 0,
  className = '',
  ...props
}: IconButtonProps): ReactNode {
  const size = use(LargeTargetsContext) ? LARGE_TARGET_SIZE : defaultSize;
  const hasShadow = variant === 'floating' || variant === 'primary';
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`items-center justify-center rounded-full active:opacity-60 ${backgrounds[variant]} ${props.disabled ? 'opacity-30' : ''} ${className}`}
      style={{ width: size, height: size, ...(hasShadow && floatingShadow) }}
      {...props}
    >
      <Icon icon={icon} color={color} size={Math.round(size / 2)} filled={filled} />
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-tint px-1">
          <Text variant="caption" weight="bold" color="onTint" allowFontScaling={false}>
            {badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
