import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import type { TextVariant } from '@/theme';

import { getPriceColor, isPriceStale, type DisplayedPrice } from './priceStyle';

interface PriceTextProps {
  price: DisplayedPrice;
  variant?: TextVariant;
}

/** A price as on the pump, in the colour of its level, or grey when it is stale. */
export function PriceText({ price, variant = 'title1' }: PriceTextProps): ReactNode {
  const { t } = useTranslation('fuel');
  const { formatMoney, formatPumpPrice } = useFormatters();
  const now = useNow();
  const level = t(`levels.${isPriceStale(price, now) ? 'STALE' : price.level}`);
  return (
    <Text
      testID="price"
      role="img"
      aria-label={`${formatMoney(price.pricePerUnit, 3)}, ${level}`}
      variant={variant}
      weight="bold"
      color={getPriceColor(price, now)}
      tabular
      maxFontSizeMultiplier={1.3}
    >
      {formatPumpPrice(price.pricePerUnit)}
    </Text>
  );
}

export function PriceAge({ updatedAt }: { updatedAt: string }): ReactNode {
  const { formatAge } = useFormatters();
  const now = useNow();
  return (
    <Text variant="caption" color="secondary">
      {formatAge(updatedAt, now)}
    </Text>
  );
}
