import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import type { FavouriteTarget } from '@/store/favouritesStore';
import { openPlace } from '@/store/placeStore';

import { FavouriteButton } from './FavouriteButton';

interface PlaceRowProps {
  target: FavouriteTarget;
  subtitle?: string | null;
  /** A monogram or an icon tile. */
  leading?: ReactNode;
  /** The large figure at the right, such as a price. */
  figure?: ReactNode;
  /** The bottom line: distance, status and badges. It wraps. */
  children?: ReactNode;
}

/** The card of a place in a list. It opens the place sheet and has a favourite star. */
export function PlaceRow({
  target,
  subtitle,
  leading,
  figure,
  children,
}: PlaceRowProps): ReactNode {
  return (
    <Card testID="place-row">
      <Pressable
        role="button"
        className="gap-2 p-3 pb-2.5 active:opacity-60"
        onPress={() => openPlace(target)}
      >
        <View className="flex-row items-center gap-3">
          {leading}
          <View className="flex-1">
            <Text variant="headline" numberOfLines={2}>
              {target.label}
            </Text>
            {subtitle ? (
              <Text variant="footnote" color="secondary" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {figure}
        </View>
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-2 gap-y-1 pr-9">
          {children}
        </View>
      </Pressable>
      <View className="absolute bottom-0 right-0.5">
        <FavouriteButton target={target} />
      </View>
    </Card>
  );
}
