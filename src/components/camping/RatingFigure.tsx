import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { ColorName } from '@/theme';

const MAX_RATING = 5;
const STAR_SIZE = 12;

function StarRow({ color }: { color: ColorName }): ReactNode {
  return (
    <View className="flex-row" style={{ width: MAX_RATING * STAR_SIZE }}>
      {Array.from({ length: MAX_RATING }, (_, index) => (
        <Icon key={index} icon={Star} size={STAR_SIZE} color={color} filled />
      ))}
    </View>
  );
}

/** The club's rating as a large figure above five stars, or "Not rated". */
export function RatingFigure({ rating }: { rating: number | null }): ReactNode {
  const { t } = useTranslation('camping');
  const { locale } = useFormatters();
  if (rating === null) {
    return (
      <Text variant="footnote" color="secondary">
        {t('rating.none')}
      </Text>
    );
  }
  const figure = rating.toLocaleString(locale, { minimumFractionDigits: 1 });
  return (
    <View
      accessible
      role="img"
      aria-label={t('rating.label', { rating: figure })}
      className="items-center"
    >
      <Text variant="title1" color="camping" tabular testID="campsite-rating">
        {figure}
      </Text>
      <View>
        <StarRow color="separator" />
        <View className="absolute left-0 overflow-hidden" style={{ width: rating * STAR_SIZE }}>
          <StarRow color="camping" />
        </View>
      </View>
    </View>
  );
}
