import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui';
import { playSelectionHaptic } from '@/utils/haptics';

const SHIFT_DURATION_MS = 150;

/** The row that is being dragged, shared by all rows of a list. */
export type RowDrag = { fromIndex: number; toIndex: number; offsetY: number } | null;

interface ReorderableRowProps {
  index: number;
  rowCount: number;
  rowHeight: number;
  drag: SharedValue<RowDrag>;
  /** The accessibility label of the handle. */
  label: string;
  onMove: (fromIndex: number, toIndex: number) => void;
  children: ReactNode;
}

/** A row with a drag handle. Screen readers move it with the handle's actions. */
export function ReorderableRow({
  index,
  rowCount,
  rowHeight,
  drag,
  label,
  onMove,
  children,
}: ReorderableRowProps): ReactNode {
  const { t } = useTranslation('routing');

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onStart(playSelectionHaptic)
    .onUpdate(({ translationY }) => {
      const maxOffsetY = (rowCount - 1 - index) * rowHeight;
      const offsetY = Math.min(maxOffsetY, Math.max(-index * rowHeight, translationY));
      drag.set({ fromIndex: index, toIndex: index + Math.round(offsetY / rowHeight), offsetY });
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted) onMove(index, drag.get()?.toIndex ?? index);
    })
    .onFinalize(() => drag.set(null));

  const style = useAnimatedStyle(() => {
    const state = drag.get();
    if (!state) return { zIndex: 0, transform: [{ translateY: 0 }] };
    const { fromIndex, toIndex, offsetY } = state;
    if (fromIndex === index) return { zIndex: 1, transform: [{ translateY: offsetY }] };
    const isPassed = index >= Math.min(fromIndex, toIndex) && index <= Math.max(fromIndex, toIndex);
    const shift = isPassed ? Math.sign(fromIndex - index) * rowHeight : 0;
    return {
      zIndex: 0,
      transform: [{ translateY: withTiming(shift, { duration: SHIFT_DURATION_MS }) }],
    };
  });

  return (
    <Animated.View style={style}>
      <View className="flex-row items-center">
        {children}
        <GestureDetector gesture={pan}>
          <View
            accessible
            collapsable={false}
            role="button"
            aria-label={label}
            accessibilityActions={[
              { name: 'moveUp', label: t('stops.moveUp') },
              { name: 'moveDown', label: t('stops.moveDown') },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              onMove(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
            }
            style={{ width: 44, height: 44, alignItems: 'center', justifyContent: 'center' }}
          >
            <Icon icon={GripVertical} color="secondary" size={20} />
          </View>
        </GestureDetector>
      </View>
    </Animated.View>
  );
}
