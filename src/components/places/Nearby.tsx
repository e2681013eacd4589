import List from 'lucide-react-native/icons/list';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, IconButton, Screen, SegmentedControl, SkeletonList } from '@/components/ui';
import { useRequestLocation } from '@/hooks/useLocation';
import { selectLayer } from '@/store/browseStore';
import { usePlaceStore } from '@/store/placeStore';

import { placeCategories, useSelectedCategory } from './categories';
import { CenterChip, pickCenter } from './CenterChip';
import { FilterButton } from './FilterButton';
import { FilterChips } from './FilterChips';
import { LocationPrompt } from './LocationPrompt';
import { NearbyMap } from './NearbyMap';
import { PlaceList } from './PlaceList';
import { useHomeCenter } from './useHomeCenter';

export function Nearby(): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const requestLocation = useRequestLocation();
  const category = useSelectedCategory();
  const home = useHomeCenter();
  const chosenCenter = usePlaceStore((state) => state.chosenCenter);
  const center = chosenCenter ?? home.center;
  const [showsMap, setShowsMap] = useState(false);
  const Results = showsMap ? NearbyMap : PlaceList;

  return (
    <Screen
      title={t('common:tabs.nearby')}
      scroll={false}
      headerRight={
        <View className="flex-row gap-2 pr-1">
          <IconButton
            icon={Search}
            label={t('list.chooseCenter')}
            variant="filled"
            onPress={pickCenter}
          />
          {center && (
            <>
              <IconButton
                icon={showsMap ? List : MapIcon}
                label={t(showsMap ? 'list.showList' : 'list.showMap')}
                variant="filled"
                onPress={() => setShowsMap(!showsMap)}
              />
              <FilterButton
                key={category.layer}
                category={category}
                center={center}
                variant="filled"
              />
            </>
          )}
        </View>
      }
    >
      {placeCategories.length > 1 && (
        <View className="px-4 pt-1">
          <SegmentedControl
            label={t('layers')}
            options={placeCategories.map((option) => ({
              value: option.layer,
              label: option.getTexts().name,
            }))}
            value={category.layer}
            onChange={selectLayer}
          />
        </View>
      )}
      <View key={category.layer} className="flex-1">
        <FilterChips category={category}>
          <CenterChip home={home} />
        </FilterChips>
        {center && !chosenCenter && <LocationPrompt className="mx-4 mb-2" />}
        {center && <Results key={chosenCenter?.label} category={category} center={center} />}
        {!center && home.source === 'pending' && (
          <View className="px-4 pt-1">
            <SkeletonList />
          </View>
        )}
        {!center && home.source === 'none' && (
          <EmptyState
            icon={LocateOff}
            title={t('location.title')}
            message={t('location.denied')}
            action={{ label: t('location.allow'), onPress: requestLocation }}
          />
        )}
      </View>
    </Screen>
  );
}
