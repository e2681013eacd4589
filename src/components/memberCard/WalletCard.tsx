import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { MemberCard } from '@/store/sessionStore';
import { palettes, ThemeScope } from '@/theme';

import { Barcode } from './Barcode';

const ROAD_PATH = 'M150 250C190 150 320 190 300 110S330 10 390 -10';

function RoadArtwork(): ReactNode {
  const stroke = palettes.light.onTint;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 360 220" preserveAspectRatio="xMaxYMid slice">
        <Path d={ROAD_PATH} fill="none" stroke={stroke} strokeOpacity={0.08} strokeWidth={56} />
        <Path
          d={ROAD_PATH}
          fill="none"
          stroke={stroke}
          strokeOpacity={0.14}
          strokeWidth={3}
          strokeDasharray="12 12"
        />
      </Svg>
    </View>
  );
}

function CardField({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="shrink gap-0.5">
      <Text variant="caption" color="onTint">
        {label}
      </Text>
      <Text variant="headline" color="onTint" tabular>
        {value}
      </Text>
    </View>
  );
}

/** Looks the same in both themes, like a physical card. */
export function WalletCard({
  card,
  isExpired,
}: {
  card: MemberCard;
  isExpired: boolean;
}): ReactNode {
  const { t } = useTranslation('account');
  const { formatDate } = useFormatters();
  return (
    <ThemeScope
      scheme="light"
      className="w-full max-w-md self-center overflow-hidden rounded-sheet"
    >
      <View className={isExpired ? 'bg-secondary' : 'bg-tint'}>
        <RoadArtwork />
        <View className="gap-4 p-6">
          <View className="flex-row items-center justify-between pb-6">
            <Text variant="title2" color="onTint">
              Wayfill
            </Text>
            <View className="rounded-badge bg-card px-2 py-1">
              <Text variant="caption" weight="bold" color={isExpired ? 'error' : 'tint'}>
                {t(isExpired ? 'card.expired' : 'card.member')}
              </Text>
            </View>
          </View>
          <Text variant="title1" color="onTint">
            {card.holderName}
          </Text>
          <View className="flex-row flex-wrap justify-between gap-4">
            <CardField label={t('card.number')} value={card.memberNumber} />
            <CardField label={t('card.validUntil')} value={formatDate(card.validUntil)} />
          </View>
        </View>
      </View>
      <View className="gap-2 bg-card px-2 pb-4 pt-6">
        <Barcode value={card.barcodeValue} />
        <Text
          aria-hidden
          variant="footnote"
          tabular
          className="text-center"
          style={{ letterSpacing: 2 }}
        >
          {card.barcodeValue}
        </Text>
      </View>
    </ThemeScope>
  );
}
