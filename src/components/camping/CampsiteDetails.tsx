import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Campsite, CampsiteDetail, Facility } from '@/api/camping';
import { ContactSection } from '@/components/places/ContactSection';
import { DataCredits } from '@/components/places/DataCredits';
import { OpeningHours } from '@/components/places/OpeningHours';
import { OpenStatusText } from '@/components/places/OpenStatusText';
import { Card, Icon, Section, Text } from '@/components/ui';
import { useCountryName } from '@/hooks/useCountryName';

import { facilityIcons } from './campingIcons';
import { RatingFigure } from './RatingFigure';

type Site = Campsite | CampsiteDetail;

function SummaryCard({ site }: { site: Site }): ReactNode {
  const { t } = useTranslation('camping');
  const getCountryName = useCountryName();
  const facts = [
    site.pitchCount && t('pitchCount', { count: site.pitchCount }),
    site.isFree !== null && t(site.isFree ? 'free' : 'paid'),
    site.country && getCountryName(site.country),
  ].filter(Boolean);
  return (
    <Card className="flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1">
        <Text variant="headline">{t(`kinds.${site.kind}`)}</Text>
        {facts.length > 0 && (
          <Text variant="footnote" color="secondary">
            {facts.join(' · ')}
          </Text>
        )}
        {site.openStatus.state !== 'UNKNOWN' && <OpenStatusText status={site.openStatus} />}
      </View>
      <View className="max-w-28 items-center gap-0.5">
        <RatingFigure rating={site.rating} />
        {site.rating !== null && (
          <Text variant="caption" color="secondary" className="text-center">
            {t('rating.title')}
          </Text>
        )}
      </View>
    </Card>
  );
}

function FacilitySection({ facilities }: { facilities: Facility[] }): ReactNode {
  const { t } = useTranslation('camping');
  return (
    <Section title={t('facilitiesTitle')}>
      <View className="flex-row flex-wrap gap-y-3 px-4 py-3">
        {facilities.length === 0 && <Text variant="footnote">{t('noFacilities')}</Text>}
        {facilities.map((facility) => (
          <View key={facility} className="min-w-[50%] flex-row items-center gap-2 pr-2">
            <Icon icon={facilityIcons[facility]} size={20} color="camping" />
            <Text variant="footnote">{t(`facilities.${facility}`)}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

export function CampsitePreview({ item: site }: { item: Site }): ReactNode {
  return (
    <>
      <SummaryCard site={site} />
      <FacilitySection facilities={site.facilities} />
      <ContactSection contacts={site} />
    </>
  );
}

export function CampsiteDetails({ detail: site }: { detail: CampsiteDetail }): ReactNode {
  return (
    <>
      <CampsitePreview item={site} />
      <OpeningHours days={site.weeklyHours} />
      <DataCredits attributions={site.attributions} />
    </>
  );
}
