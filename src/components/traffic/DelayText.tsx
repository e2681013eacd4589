import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { TextVariant } from '@/theme';

import { getDelayColor } from './incidentStyle';

interface DelayTextProps {
  delayS: number | null;
  variant?: TextVariant;
}

/** "+4 min", or nothing for a delay of less than a minute. */
export function DelayText({ delayS, variant = 'headline' }: DelayTextProps): ReactNode {
  const { t } = useTranslation('traffic');
  const { formatDuration } = useFormatters();
  const color = getDelayColor(delayS);
  if (delayS === null || !color) return null;
  const duration = formatDuration(delayS);
  return (
    <Text
      variant={variant}
      weight="semibold"
      color={color}
      tabular
      aria-label={t('delay', { duration })}
    >
      {`+${duration}`}
    </Text>
  );
}
