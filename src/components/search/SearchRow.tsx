import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconTile, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { SearchResult } from '@/services/routing';
import type { ColorName } from '@/theme';
import { getDistanceM, type LatLng } from '@/utils/geo';

import { getResultStyle } from './resultStyle';

interface SearchRowProps {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  subtitle?: string | null;
  distanceM?: number | null;
  onPress: () => void;
}

export function SearchRow({
  icon,
  color,
  title,
  subtitle,
  distanceM = null,
  onPress,
}: SearchRowProps): ReactNode {
  const { formatDistance } = useFormatters();
  return (
    <Pressable
      role="button"
      className="min-h-[60px] flex-row items-center gap-3 px-4 py-2 active:opacity-60"
      onPress={() => onPress()}
    >
      <IconTile icon={icon} color={color} size={36} />
      <View className="flex-1">
        <Text weight="medium" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="footnote" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {distanceM !== null && (
        <Text variant="footnote" color="secondary" tabular>
          {formatDistance(distanceM)}
        </Text>
      )}
    </Pressable>
  );
}

interface ResultRowProps {
  result: SearchResult;
  position: LatLng | null;
  onPress: (result: SearchResult) => void;
}

export function ResultRow({ result, position, onPress }: ResultRowProps): ReactNode {
  const { t } = useTranslation('search');
  const category = result.category && t(`categories.${result.category}`);
  return (
    <SearchRow
      {...getResultStyle(result)}
      title={result.name}
      subtitle={[category, result.detail].filter(Boolean).join(' · ')}
      distanceM={position && getDistanceM(position, result)}
      onPress={() => onPress(result)}
    />
  );
}
