import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, Switch, View, type PressableProps } from 'react-native';

import { applyOpacity, palettes, useTheme, type ColorName } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon, IconTile } from './Icon';
import { Text } from './Text';

const ROW_CLASS = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2.5';

interface RowLabelProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  destructive?: boolean;
}

function RowLabel({
  title,
  subtitle,
  icon,
  iconColor,
  destructive,
  valueText,
}: RowLabelProps & { valueText?: string }): ReactNode {
  return (
    <>
      {icon && <IconTile icon={icon} size={32} color={destructive ? 'error' : iconColor} />}
      <View className="shrink grow">
        {/* A value that does not fit beside the title moves below it. */}
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text color={destructive ? 'error' : 'text'} className="shrink">
            {title}
          </Text>
          {valueText ? (
            <Text color="secondary" className="shrink">
              {valueText}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="footnote" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowLabelProps {
  value?: string;
  /** Replaces the chevron. It lies outside the row's touch target, so it may be a button. */
  trailing?: ReactNode;
  onPress?: PressableProps['onPress'];
  disabled?: boolean;
}

export function ListRow({ value, trailing, onPress, disabled, ...label }: ListRowProps): ReactNode {
  const content = <RowLabel {...label} valueText={value} />;
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          disabled={disabled}
          onPress={onPress}
          className={`${ROW_CLASS} flex-1 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
        >
          {content}
          {trailing === undefined && !label.destructive && (
            <Icon icon={ChevronRight} size={18} color="secondary" />
          )}
        </Pressable>
      ) : (
        <View className={`${ROW_CLASS} flex-1`}>{content}</View>
      )}
      {trailing ? <View className="flex-row items-center pr-2">{trailing}</View> : null}
    </View>
  );
}

interface SwitchRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...label }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View className={ROW_CLASS}>
      <RowLabel {...label} />
      <Switch
        aria-label={label.title}
        value={value}
        trackColor={{ false: applyOpacity(colors.secondary, 0.4), true: colors.tint }}
        thumbColor={palettes.light.card}
        onValueChange={(isOn) => {
          playSelectionHaptic();
          onChange(isOn);
        }}
      />
    </View>
  );
}

interface OptionRowProps extends RowLabelProps {
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

/** A row with a check mark, for single or multiple choice. */
export function OptionRow({
  selected,
  onPress,
  role = 'radio',
  ...label
}: OptionRowProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      className={`${ROW_CLASS} active:opacity-60`}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <RowLabel {...label} />
      <View className="w-6">{selected && <Icon icon={Check} color="tint" />}</View>
    </Pressable>
  );
}
