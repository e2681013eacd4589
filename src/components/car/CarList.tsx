import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { IconTile } from '@/components/ui';
import type { ColorName } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { CarText } from './CarText';
import { useCarMetrics } from './useCarMetrics';

export const MAX_LIST_ITEM_COUNT = 12;

/** Shows the first `MAX_LIST_ITEM_COUNT` of its rows. Every car list goes through it. */
export function CarList({ children }: { children: ReactNode }): ReactNode {
  const { listColumnCount } = useCarMetrics();
  const rows = Children.toArray(children).slice(0, MAX_LIST_ITEM_COUNT);
  return (
    <View className="-mx-1 flex-row flex-wrap gap-y-2">
      {Children.map(rows, (row) => (
        <View className="px-1" style={{ width: `${100 / listColumnCount}%` }}>
          {row}
        </View>
      ))}
    </View>
  );
}

interface CarRowProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  /** The parts of the second line; empty ones are omitted. */
  details: (string | null | undefined)[];
  /** Shown after the details. */
  status?: ReactNode;
  figure?: ReactNode;
  onPress: () => void;
}

export function CarRow({
  icon,
  color,
  title,
  details,
  status,
  figure,
  onPress,
}: CarRowProps): ReactNode {
  const { rowHeight, isPhone, isLandscape } = useCarMetrics();
  const isNarrow = isPhone && !isLandscape;
  const detailText = details.filter(Boolean).join(' · ');
  return (
    <Pressable
      role="button"
      testID="car-row"
      className="grow flex-row items-center gap-4 rounded-card bg-card px-4 py-2 active:bg-separator"
      style={{ minHeight: rowHeight }}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      {!(isNarrow && figure) && <IconTile icon={icon} color={color} size={52} />}
      <View className="flex-1">
        <CarText variant={isPhone ? 'title3' : 'title2'} weight="semibold" numberOfLines={2}>
          {title}
        </CarText>
        <View className="flex-row flex-wrap items-baseline gap-x-3">
          {detailText ? (
            <CarText color="secondary" numberOfLines={2} className="shrink">
              {detailText}
            </CarText>
          ) : null}
          {status}
        </View>
      </View>
      {figure ? <View className="items-end">{figure}</View> : null}
    </Pressable>
  );
}
