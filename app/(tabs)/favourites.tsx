import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FavouritePlaces } from '@/components/favourites/FavouritePlaces';
import { FavouriteRoutes } from '@/components/favourites/FavouriteRoutes';
import { SyncNotice } from '@/components/favourites/SyncNotice';
import { Screen, SegmentedControl } from '@/components/ui';

const SEGMENTS = ['places', 'routes'] as const;

export default function FavouritesScreen(): ReactNode {
  const { t } = useTranslation(['favourites', 'common']);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('places');
  const title = t('common:tabs.favourites');
  return (
    <Screen title={title} scroll={false}>
      <View className="gap-3 px-4 pb-3 pt-1">
        <SegmentedControl
          label={title}
          options={SEGMENTS.map((value) => ({ value, label: t(value) }))}
          value={segment}
          onChange={setSegment}
        />
        <SyncNotice />
      </View>
      {segment === 'places' ? <FavouritePlaces /> : <FavouriteRoutes />}
    </Screen>
  );
}
