import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';

/** The last lines of the place sheet: when the data changed and where it comes from. */
export function DataCredits({
  updatedAt,
  attributions,
}: {
  updatedAt?: string;
  attributions: string[];
}): ReactNode {
  const { t } = useTranslation('map');
  const { formatDate, formatTime } = useFormatters();
  return (
    <View className="gap-0.5 px-1">
      {updatedAt ? (
        <Text variant="caption" color="secondary">
          {t('sheet.lastUpdate', { date: formatDate(updatedAt), time: formatTime(updatedAt) })}
        </Text>
      ) : null}
      {attributions.length > 0 && (
        <Text variant="caption" color="secondary">
          {t('sheet.source', { sources: attributions.join(' · ') })}
        </Text>
      )}
    </View>
  );
}
