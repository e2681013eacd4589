import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCoverage } from '@/api/coverage';
import { ErrorState, Screen, Section, SkeletonList, Text } from '@/components/ui';

function CreditSection({ title, credits }: { title: string; credits: string[] }): ReactNode {
  return (
    <Section title={title}>
      {credits.map((credit) => (
        <Text key={credit} variant="footnote" className="px-4 py-3.5">
          {credit}
        </Text>
      ))}
    </Section>
  );
}

function FeedCredits(): ReactNode {
  const { t } = useTranslation('settings');
  const { data, error, refetch } = useCoverage();
  if (!data)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList rowCount={2} />;
  if (data.attributions.length === 0) return null;
  return <CreditSection title={t('credits.feedSection')} credits={data.attributions} />;
}

export default function CreditsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('credits.title')}>
      <Text color="secondary">{t('credits.intro')}</Text>
      <CreditSection
        title={t('credits.mapSection')}
        credits={[t('credits.osm'), t('credits.google')]}
      />
      <FeedCredits />
    </Screen>
  );
}
