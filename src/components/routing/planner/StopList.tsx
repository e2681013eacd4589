import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { pickPlace } from '@/components/search/pickPlace';
import { Button, Card, IconButton, MAX_FONT_SCALE } from '@/components/ui';
import {
  addStop,
  CURRENT_POSITION,
  moveStop,
  reverseStops,
  useRouteDraftStore,
} from '@/store/routeDraftStore';

import { MAX_STOP_COUNT } from '../routeRequest';
import { ReorderableRow, type RowDrag } from './ReorderableRow';
import { StopField } from './StopField';
import { StopMarker } from './StopMarker';

const BASE_ROW_HEIGHT = 58;

export function StopList({ currentAddress }: { currentAddress: string | undefined }): ReactNode {
  const { t } = useTranslation('routing');
  const stops = useRouteDraftStore((draft) => draft.stops);
  const drag = useSharedValue<RowDrag>(null);
  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.round(BASE_ROW_HEIGHT * Math.min(Math.max(1, fontScale), MAX_FONT_SCALE));
  const hasViaStops = stops.length > 2;

  function getTexts(index: number): { roleName: string; prompt: string } {
    if (index === 0) return { roleName: t('stops.start'), prompt: t('stops.chooseStart') };
    if (index === stops.length - 1)
      return { roleName: t('stops.destination'), prompt: t('stops.chooseDestination') };
    return { roleName: t('stops.via', { number: index }), prompt: t('stops.chooseVia') };
  }

  function chooseNewStop(): void {
    pickPlace({
      title: t('stops.chooseVia'),
      onPick: (place) => addStop(place),
      onPickCurrentPosition: () => addStop(CURRENT_POSITION),
    });
  }

  const swapButton = (
    <IconButton icon={ArrowUpDown} label={t('stops.swap')} color="tint" onPress={reverseStops} />
  );
  const canAddStop = stops.length < MAX_STOP_COUNT && stops.every(({ place }) => place !== null);
  return (
    <Card className="px-1 py-2">
      <View className="flex-row items-center">
        <View className="self-stretch">
          {stops.map((_stop, index) => (
            <View key={index} className="flex-1 flex-row">
              <StopMarker index={index} stopCount={stops.length} />
            </View>
          ))}
        </View>
        <View className="flex-1">
          {stops.map((stop, index) => {
            const texts = getTexts(index);
            const field = (
              <StopField
                stop={stop}
                {...texts}
                height={rowHeight}
                isRemovable={hasViaStops}
                currentAddress={currentAddress}
              />
            );
            return hasViaStops ? (
              <ReorderableRow
                key={stop.key}
                index={index}
                rowCount={stops.length}
                rowHeight={rowHeight}
                drag={drag}
                label={t('stops.reorder', { name: texts.roleName })}
                onMove={moveStop}
              >
                {field}
              </ReorderableRow>
            ) : (
              <View key={stop.key} className="flex-row">
                {field}
              </View>
            );
          })}
        </View>
        {!hasViaStops && swapButton}
      </View>
      {(canAddStop || hasViaStops) && (
        <View className="-mb-1 flex-row items-center justify-between">
          <Button
            icon={Plus}
            label={t('stops.add')}
            variant="plain"
            size="small"
            className="gap-3"
            disabled={!canAddStop}
            onPress={chooseNewStop}
          />
          {hasViaStops && swapButton}
        </View>
      )}
    </Card>
  );
}
