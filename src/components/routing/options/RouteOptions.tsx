import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Navigation from 'lucide-react-native/icons/navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRouteCalculation } from '@/api/routes';
import { usePlannedRoute } from '@/components/traffic/OptionTraffic';
import { Button, goBack, IconButton, SkeletonList, Text } from '@/components/ui';
import { useStartNavigation } from '@/hooks/useStartNavigation';
import type { RouteOption, RouteRequest } from '@/services/routing';
import { addRecentRoute } from '@/store/recentsStore';
import { radii } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { describeOrigin } from '../describeOrigin';
import { OptionList } from './OptionList';
import { OptionStrip } from './OptionStrip';
import { RouteError } from './RouteError';
import { RouteOptionsMap } from './RouteOptionsMap';
import { SaveRouteButton } from './SaveRouteButton';

const MAP_HEIGHT_RATIO = 0.37;
const SIDE_PANEL_WIDTH = 380;
const NO_OPTIONS: RouteOption[] = [];

export function RouteOptions({ request }: { request: RouteRequest }): ReactNode {
  const { t } = useTranslation(['routing', 'common']);
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const { startRoute } = useStartNavigation();
  const { data: calculation, error, isFetching, refetch } = useRouteCalculation(request);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const options = calculation?.options ?? NO_OPTIONS;
  const selectedOption = options.find(({ id }) => id === selectedId) ?? options[0];
  const isLandscape = window.width > window.height;
  const { stops } = request;
  usePlannedRoute(selectedOption, request);

  useEffect(() => {
    if (calculation) addRecentRoute(request);
  }, [calculation, request]);

  function selectOption(optionId: string): void {
    playSelectionHaptic();
    setSelectedId(optionId);
  }

  return (
    <View className={`flex-1 bg-background ${isLandscape ? 'flex-row-reverse' : 'flex-col'}`}>
      <View
        style={
          isLandscape
            ? { flex: 1 }
            : { height: window.height * MAP_HEIGHT_RATIO + insets.top, marginBottom: -radii.sheet }
        }
      >
        <RouteOptionsMap
          // A new map fits the route to its new size; a camera move would race the resize.
          key={String(isLandscape)}
          stops={stops}
          options={options}
          selectedOption={selectedOption}
          onSelect={selectOption}
          topInset={insets.top}
          bottomInset={isLandscape ? insets.bottom : radii.sheet}
        />
        <View className="absolute left-3" style={{ top: insets.top + 8 }}>
          <IconButton
            icon={ChevronLeft}
            label={t('common:actions.back')}
            variant="floating"
            onPress={goBack}
          />
        </View>
      </View>
      <View
        className="rounded-t-sheet bg-background"
        style={
          isLandscape
            ? {
                width: SIDE_PANEL_WIDTH + insets.left,
                paddingLeft: insets.left,
                paddingTop: insets.top,
              }
            : { flex: 1 }
        }
      >
        <View className="px-4 pb-2.5 pt-3.5">
          <Text role="heading" variant="headline" numberOfLines={1}>
            {stops[stops.length - 1]?.label}
          </Text>
          <Text variant="footnote" color="secondary" numberOfLines={1}>
            {describeOrigin(request)}
          </Text>
        </View>
        {selectedOption && options.length > 1 && (
          <OptionStrip options={options} selectedId={selectedOption.id} onSelect={selectOption} />
        )}
        {calculation && selectedOption ? (
          <OptionList
            calculation={calculation}
            request={request}
            selectedId={selectedOption.id}
            onSelect={selectOption}
          />
        ) : (
          <ScrollView className="flex-1" contentContainerClassName="grow px-3">
            {error && !isFetching ? (
              <RouteError error={error} stops={stops} onRetry={() => void refetch()} />
            ) : (
              <SkeletonList rowCount={3} />
            )}
          </ScrollView>
        )}
        <View
          className="flex-row gap-2 border-t border-separator/70 bg-card px-3 pt-3"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <SaveRouteButton request={request} />
          <Button
            icon={Navigation}
            label={t('options.start')}
            className="flex-1"
            disabled={!selectedOption}
            onPress={() => selectedOption && startRoute(selectedOption, request)}
          />
        </View>
      </View>
    </View>
  );
}
