import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';

/** A station's power as a large figure with a small unit. */
export function PowerText({ powerKw }: { powerKw: number | null }): ReactNode {
  const { t } = useTranslation('chargers');
  const { formatNumber } = useFormatters();
  if (powerKw === null) {
    return (
      <Text variant="footnote" color="secondary">
        {t('unknownPower')}
      </Text>
    );
  }
  return (
    <Text variant="title1" color="charger" tabular testID="charger-power">
      {formatNumber(powerKw)}
      <Text variant="footnote" weight="semibold" color="charger">
        {'\u00A0kW'}
      </Text>
    </Text>
  );
}
