import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { floatingShadow, useTheme, type ColorName } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** `checkbox` toggles, `radio` is one of a group, `button` opens or removes something. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Shows only `icon`; `label` remains the accessibility label. */
  iconOnly?: boolean;
  /** The fill when selected. */
  color?: ColorName;
  /** For use over the map. */
  floating?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

/** A 36 pt pill inside a 44 pt touch target. */
export function Chip({
  label,
  onPress,
  selected = false,
  role = 'checkbox',
  icon,
  trailingIcon,
  iconOnly = false,
  color = 'tint',
  floating = false,
  ...props
}: ChipProps): ReactNode {
  const { colors, scheme } = useTheme();
  // The dark field colour is too close to the surfaces to show the chip's shape on its own.
  const hasOutline = scheme === 'dark' && !selected && !floating;
  const idleColor = floating ? colors.card : colors.field;
  const contentColor = selected ? 'onTint' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={iconOnly ? label : undefined}
      aria-checked={role === 'button' ? undefined : selected}
      className={`min-h-11 max-w-full justify-center active:opacity-70 ${props.disabled ? 'opacity-40' : ''}`}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      {...props}
    >
      <View
        className="min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-[13px] py-1"
        style={{
          backgroundColor: selected ? colors[color] : idleColor,
          borderColor: hasOutline ? colors.separator : 'transparent',
          ...(floating && floatingShadow),
        }}
      >
        {icon && (
          <Icon icon={icon} size={16} color={selected || !floating ? contentColor : color} />
        )}
        {!iconOnly && (
          <Text
            variant="footnote"
            weight="semibold"
            color={contentColor}
            numberOfLines={1}
            className="shrink"
          >
            {label}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={contentColor} />}
      </View>
    </Pressable>
  );
}

/** One horizontally scrolling line of chips, with the screen's side margins. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-4 py-1.5"
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines, under an optional title. */
export function ChipGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={title} className="gap-1">
      {title ? (
        <Text variant="footnote" weight="semibold" color="secondary">
          {title}
        </Text>
      ) : null}
      <View className="flex-row flex-wrap gap-x-2">{children}</View>
    </View>
  );
}
