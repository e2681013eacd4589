import NativeSlider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { applyOpacity, useTheme, type ColorName } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  color?: ColorName;
  formatValue: (value: number) => string;
  /** Called when a drag ends, and for each press of a step button. */
  onChange: (value: number) => void;
}

/** A labelled slider between two buttons that move it by one step. */
export function Slider({
  label,
  value,
  min,
  max,
  step,
  color = 'tint',
  formatValue,
  onChange,
}: SliderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);

  function commitValue(newValue: number): void {
    setDraggedValue(null);
    playSelectionHaptic();
    onChange(Math.min(max, Math.max(min, newValue)));
  }

  return (
    <View role="group" aria-label={label}>
      <View className="flex-row justify-between gap-3">
        <Text variant="footnote" weight="medium" className="shrink">
          {label}
        </Text>
        <Text variant="footnote" weight="semibold" tabular aria-live="polite">
          {formatValue(draggedValue ?? value)}
        </Text>
      </View>
      <View className="-mx-3 flex-row items-center">
        <IconButton
          icon={Minus}
          label={t('actions.decrease', { label })}
          color={color}
          disabled={value <= min}
          onPress={() => commitValue(value - step)}
        />
        {/* Screen readers use the buttons, since their adjustments end no drag. */}
        <View aria-hidden className="flex-1">
          <NativeSlider
            style={{ height: 44 }}
            value={value}
            minimumValue={min}
            maximumValue={max}
            step={step}
            tapToSeek
            minimumTrackTintColor={colors[color]}
            maximumTrackTintColor={applyOpacity(colors.secondary, 0.3)}
            thumbTintColor={colors[color]}
            onValueChange={setDraggedValue}
            onSlidingComplete={commitValue}
          />
        </View>
        <IconButton
          icon={Plus}
          label={t('actions.increase', { label })}
          color={color}
          disabled={value >= max}
          onPress={() => commitValue(value + step)}
        />
      </View>
    </View>
  );
}
