import Footprints from 'lucide-react-native/icons/footprints';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSights } from '@/api/search';
import { Button, ListRow, Notice, Section, Sheet, SkeletonList, Text } from '@/components/ui';
import type { Stop } from '@/guidance/route';
import { useFormatters } from '@/hooks/useFormatters';
import { useStartNavigation } from '@/hooks/useStartNavigation';
import { getErrorMessage } from '@/i18n/errorMessages';
import { getStopName } from '@/navigation/stopName';
import { useNavigationController } from '@/navigation/useNavigationController';
import { type FavouriteTarget, setFavourite, useIsFavourite } from '@/store/favouritesStore';
import { formatCoordinates } from '@/utils/geo';

const MAX_SIGHT_COUNT = 3;
/** A closer sight is the destination itself. */
const MIN_SIGHT_DISTANCE_M = 60;

function SightList({ destination }: { destination: Stop }): ReactNode {
  const { t } = useTranslation(['navigation', 'common']);
  const { formatDistance } = useFormatters();
  const { navigateTo } = useStartNavigation();
  const { data, error, refetch } = useSights(destination);

  if (error && !data) {
    const retryAction = { label: t('common:actions.retry'), onPress: () => void refetch() };
    return (
      <Notice
        message={`${t('arrival.sightsFailed')} ${getErrorMessage(error)}`}
        color="secondary"
        action={retryAction}
      />
    );
  }
  if (!data) return <SkeletonList rowCount={1} />;
  const sights = data
    .filter(({ distanceM }) => (distanceM ?? 0) >= MIN_SIGHT_DISTANCE_M)
    .slice(0, MAX_SIGHT_COUNT);
  if (sights.length === 0) return null;
  return (
    <Section title={t('arrival.sights')}>
      {sights.map(({ id, name, lat, lng, distanceM }) => (
        <ListRow
          key={id}
          icon={Footprints}
          title={name}
          value={formatDistance(distanceM ?? 0)}
          onPress={() => navigateTo({ label: name, lat, lng }, { type: 'PEDESTRIAN' })}
        />
      ))}
    </Section>
  );
}

export function ArrivalSheet({ destination }: { destination: Stop }): ReactNode {
  const { t } = useTranslation(['navigation', 'common']);
  const controller = useNavigationController();
  const {
    lat,
    lng,
    targetType = 'ADDRESS',
    targetId = formatCoordinates(destination),
  } = destination;
  const favourite: FavouriteTarget = {
    targetType,
    targetId,
    label: getStopName(destination),
    lat,
    lng,
  };
  const isFavourite = useIsFavourite(favourite);

  return (
    <Sheet visible modal={false} title={t('arrival.title')} onClose={() => controller.end()}>
      <Text color="secondary" numberOfLines={2}>
        {favourite.label}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t(isFavourite ? 'arrival.saved' : 'arrival.save')}
          icon={Star}
          variant="secondary"
          className="grow"
          onPress={() => setFavourite(favourite, !isFavourite)}
        />
        <Button
          label={t('common:actions.done')}
          className="grow"
          onPress={() => controller.end()}
        />
      </View>
      <SightList destination={destination} />
    </Sheet>
  );
}
