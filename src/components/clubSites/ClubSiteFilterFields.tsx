import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubSiteFilters } from '@/api/clubSites';
import { Chip, OptionRow, Section } from '@/components/ui';
import { clubSiteFilterStore } from '@/store/clubSiteFilterStore';
import { toggleValue } from '@/utils/arrays';

import { clubSiteKinds, kindStyles } from './clubSiteKinds';

const { setFilters } = clubSiteFilterStore;

export function ClubSiteFilterFields({ filters }: { filters: ClubSiteFilters }): ReactNode {
  const { t } = useTranslation('clubSites');
  return (
    <Section title={t('kindFilter')}>
      {clubSiteKinds.map((kind) => (
        <OptionRow
          key={kind}
          role="checkbox"
          title={t(`kinds.${kind}`)}
          subtitle={t(`descriptions.${kind}`)}
          icon={kindStyles[kind].icon}
          iconColor="club"
          selected={filters.kinds.includes(kind)}
          onPress={() => setFilters({ kinds: toggleValue(filters.kinds, kind) })}
        />
      ))}
    </Section>
  );
}

/** Shortcuts while no kind is selected; a selected kind has its own removable chip. */
export function ClubSiteQuickFilters({ filters }: { filters: ClubSiteFilters }): ReactNode {
  const { t } = useTranslation('clubSites');
  if (filters.kinds.length > 0) return null;
  return clubSiteKinds.map((kind) => (
    <Chip
      key={kind}
      role="button"
      label={t(`kinds.${kind}`)}
      icon={kindStyles[kind].icon}
      onPress={() => setFilters({ kinds: [kind] })}
    />
  ));
}
