import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useTheme } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const selectedBackground = useTheme().scheme === 'dark' ? 'bg-secondary/25' : 'bg-card';
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-button bg-field">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            className="min-h-11 shrink grow p-[3px] active:opacity-70"
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <View
              className={`grow items-center justify-center rounded-input px-2 ${isSelected ? selectedBackground : 'bg-transparent'}`}
            >
              <Text
                variant="footnote"
                weight="semibold"
                color={isSelected ? 'text' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
