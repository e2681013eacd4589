import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClubSite, ClubSiteDetail } from '@/api/clubSites';
import { ContactSection } from '@/components/places/ContactSection';
import { DataCredits } from '@/components/places/DataCredits';
import { OpeningHours } from '@/components/places/OpeningHours';
import { OpenStatusText } from '@/components/places/OpenStatusText';
import { Badge } from '@/components/ui';

import { kindStyles } from './clubSiteKinds';

export function ClubSitePreview({ item: site }: { item: ClubSite | ClubSiteDetail }): ReactNode {
  const { t } = useTranslation('clubSites');
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Badge label={t(`kinds.${site.kind}`)} icon={kindStyles[site.kind].icon} color="club" />
        <OpenStatusText status={site.openStatus} />
      </View>
      <ContactSection contacts={site} />
    </>
  );
}

export function ClubSiteDetails({ detail: site }: { detail: ClubSiteDetail }): ReactNode {
  return (
    <>
      <ClubSitePreview item={site} />
      <OpeningHours days={site.weeklyHours} />
      <DataCredits updatedAt={site.updatedAt} attributions={site.attributions} />
    </>
  );
}
