import Coins from 'lucide-react-native/icons/coins';
import Ship from 'lucide-react-native/icons/ship';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountryName } from '@/hooks/useCountryName';
import { useFormatters } from '@/hooks/useFormatters';
import type { RouteOption } from '@/services/routing';

import { DetailRow, DetailSection } from './DetailRow';
import { EnergyCostRow } from './EnergyCostRow';

const tollIcons = { DISTANCE: Coins, SECTION: Coins, VIGNETTE: Ticket, FERRY: Ship };

function TollRow({ toll }: { toll: RouteOption['tolls'][number] }): ReactNode {
  const { t } = useTranslation('routing');
  const { formatMoney, formatDistance } = useFormatters();
  const getCountryName = useCountryName();
  const { kind, name, country, price, isOwned, validityDays, tariffDate } = toll;
  const notes = [
    formatDistance(toll.distanceM),
    isOwned && t('cost.owned'),
    !isOwned && validityDays && t('cost.validity', { count: validityDays }),
    !isOwned && tariffDate && t('cost.tariffYear', { year: tariffDate.slice(0, 4) }),
  ];
  return (
    <DetailRow
      icon={tollIcons[kind]}
      title={[name ?? t(`cost.${kind}`), country && getCountryName(country)]
        .filter(Boolean)
        .join(' · ')}
      note={notes.filter(Boolean).join(' · ')}
      value={price === null ? t('cost.priceUnknown') : formatMoney(price)}
      isValueMuted={price === null}
    />
  );
}

export function CostBreakdown({ option }: { option: RouteOption }): ReactNode {
  const { t } = useTranslation('routing');
  if (!option.energy) return null;
  return (
    <DetailSection title={t('cost.title')}>
      <EnergyCostRow option={option} />
      {option.tolls.map((toll, index) => (
        <TollRow key={index} toll={toll} />
      ))}
      {option.hasFerry && !option.tolls.some(({ kind }) => kind === 'FERRY') && (
        <DetailRow
          icon={Ship}
          title={t('cost.FERRY')}
          value={t('cost.priceUnknown')}
          isValueMuted
        />
      )}
    </DetailSection>
  );
}
