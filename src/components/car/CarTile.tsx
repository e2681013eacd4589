import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui';
import { useTheme, type ColorName } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { CarText } from './CarText';
import { useCarMetrics } from './useCarMetrics';

export interface CarTileProps {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  subtitle: string;
  /** Shown opposite the icon. */
  figure?: ReactNode;
  onPress: () => void;
}

export function CarTile({
  icon,
  color,
  title,
  subtitle,
  figure,
  onPress,
}: CarTileProps): ReactNode {
  const { colors } = useTheme();
  const { tilePadding, tileIconSize, titleVariant, detailVariant, isLandscape } = useCarMetrics();
  return (
    <Pressable
      role="button"
      className="flex-1 rounded-sheet bg-card active:bg-separator"
      style={{ paddingVertical: tilePadding, paddingHorizontal: tilePadding + 2 }}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      {/* The labels come first for screen readers. */}
      <View className="grow flex-col-reverse justify-between gap-1">
        <View>
          <CarText variant={titleVariant} weight="semibold" numberOfLines={isLandscape ? 1 : 2}>
            {title}
          </CarText>
          <CarText
            variant={detailVariant}
            weight="regular"
            color="secondary"
            numberOfLines={isLandscape ? 1 : 2}
          >
            {subtitle}
          </CarText>
        </View>
        <View className="flex-row flex-wrap items-center justify-between">
          <View
            className="items-center justify-center"
            style={{
              width: tileIconSize,
              height: tileIconSize,
              borderRadius: tileIconSize * 0.3,
              backgroundColor: colors[color],
            }}
          >
            <Icon icon={icon} color="onTint" size={Math.round(tileIconSize * 0.58)} />
          </View>
          {figure}
        </View>
      </View>
    </Pressable>
  );
}
