import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChargeStation, ChargeStationDetail } from '@/api/chargers';
import { Notice, Section, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { getAvailabilityState, groupConnectors } from './availability';
import { AvailabilityText } from './AvailabilityText';
import { PlugIcon } from './PlugIcon';

export function ConnectorList({
  station,
}: {
  station: ChargeStation | ChargeStationDetail;
}): ReactNode {
  const { t } = useTranslation('chargers');
  const { formatNumber } = useFormatters();
  const now = useNow();
  const groups = groupConnectors(station.connectors, station.statusExpiresAt);
  if (groups.length === 0) return <Notice color="secondary" message={t('sheet.noConnectors')} />;

  const hasLiveStatus = groups.some((group) => getAvailabilityState(group, now) !== 'unknown');
  return (
    <Section footer={hasLiveStatus ? undefined : t('sheet.noLiveStatus')}>
      {groups.map((group) => (
        <View
          key={`${group.plugType} ${group.powerKw}`}
          accessible
          testID="connector-row"
          className="flex-row items-center gap-3 px-3 py-2.5"
        >
          <PlugIcon plugType={group.plugType} />
          <View className="flex-1">
            <Text variant="headline" tabular>
              {group.powerKw === null
                ? t('unknownPower')
                : t('power', { power: formatNumber(group.powerKw) })}
            </Text>
            <Text variant="footnote" color="secondary">
              {t(`plugs.${group.plugType}`)}
            </Text>
          </View>
          <AvailabilityText availability={group} />
        </View>
      ))}
    </Section>
  );
}
