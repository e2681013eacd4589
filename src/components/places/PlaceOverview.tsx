import * as Clipboard from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Navigation from 'lucide-react-native/icons/navigation';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';

import { AddStopButton } from '@/components/routing/AddStopButton';
import { Button, IconButton, showErrorToast, showToast, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useCoarsePosition } from '@/hooks/useLocation';
import { useStartNavigation } from '@/hooks/useStartNavigation';
import type { FavouriteTarget } from '@/store/favouritesStore';
import { closePlace } from '@/store/placeStore';
import { formatCoordinates, getDistanceM } from '@/utils/geo';

interface PlaceOverviewProps {
  place: FavouriteTarget;
  address?: string | null;
}

/** The top of the place sheet: address, distance and actions. */
export function PlaceOverview({ place, address }: PlaceOverviewProps): ReactNode {
  const { t } = useTranslation('map');
  const { formatDistance } = useFormatters();
  const { navigateTo } = useStartNavigation();
  const position = useCoarsePosition(50);
  const coordinates = formatCoordinates(place);

  function navigateToPlace(): void {
    closePlace();
    navigateTo(place);
  }

  function copyAddress(): void {
    Clipboard.setStringAsync(address ?? coordinates).then(
      () => showToast(t('sheet.copied')),
      showErrorToast,
    );
  }

  function sharePlace(): void {
    Share.share({ message: [place.label, address, coordinates].filter(Boolean).join('\n') }).catch(
      showErrorToast,
    );
  }

  return (
    <View className="gap-2.5">
      <View className="-mr-2 flex-row items-center">
        <View className="flex-1">
          <Text variant="footnote" color="secondary">
            {address ?? coordinates}
          </Text>
          {position && (
            <Text variant="footnote" weight="semibold">
              {t('sheet.distance', { distance: formatDistance(getDistanceM(position, place)) })}
            </Text>
          )}
        </View>
        <IconButton icon={Copy} label={t('sheet.copy')} color="secondary" onPress={copyAddress} />
        <IconButton icon={Share2} label={t('sheet.share')} color="secondary" onPress={sharePlace} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon={Navigation}
          label={t('sheet.navigate')}
          className="grow"
          onPress={navigateToPlace}
        />
        <AddStopButton place={place} className="grow" />
      </View>
    </View>
  );
}
