import type { LucideIcon } from 'lucide-react-native';
import { use, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import { useTheme, type ColorName } from '@/theme';

import { Icon } from './Icon';
import { LargeTargetsContext } from './LargeTargets';
import { Text } from './Text';

const variants = {
  primary: { background: 'bg-tint', color: 'onTint' },
  secondary: { background: 'bg-tint/10', color: 'tint' },
  neutral: { background: 'bg-secondary/15', color: 'text' },
  plain: { background: 'bg-transparent', color: 'tint' },
  destructive: { background: 'bg-error', color: 'onTint' },
} satisfies Record<string, { background: string; color: ColorName }>;

const sizes = {
  small: { box: 'min-h-11 px-3', text: 'footnote', iconSize: 18 },
  medium: { box: 'min-h-[50px] px-4', text: 'headline', iconSize: 20 },
  large: { box: 'min-h-[72px] px-6', text: 'title3', iconSize: 28 },
} as const;

interface ButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  loading = false,
  disabled,
  className = '',
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, color } = variants[variant];
  const { box, text, iconSize } = sizes[use(LargeTargetsContext) ? 'large' : size];
  return (
    <Pressable
      role="button"
      aria-busy={loading}
      disabled={disabled || loading}
      className={`flex-row items-center justify-center gap-2 rounded-button py-2 active:opacity-70 ${box} ${background} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={iconSize} />
      )}
      <Text variant={text} weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
