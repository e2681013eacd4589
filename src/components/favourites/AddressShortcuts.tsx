import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconTile, Text } from '@/components/ui';
import type { Favourite } from '@/store/favouritesStore';

import { findNamedAddress, namedAddresses, pickNamedAddress } from './namedAddresses';

/** Offers to set Home and Work while they are not among `places`. */
export function AddressShortcuts({ places }: { places: Favourite[] }): ReactNode {
  const { t } = useTranslation('favourites');
  const savedAddresses = places.map(findNamedAddress);
  const missingAddresses = namedAddresses.filter((address) => !savedAddresses.includes(address));
  if (missingAddresses.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2 px-4 pb-2">
      {missingAddresses.map((address) => (
        <Pressable
          key={address.target.targetId}
          role="button"
          className="min-w-[48%] grow flex-row items-center gap-3 rounded-card border border-dashed border-secondary/50 p-3 active:opacity-60"
          onPress={() => pickNamedAddress(address, t(address.target.targetId))}
        >
          <IconTile icon={address.icon} color="secondary" />
          <View>
            <Text variant="headline" numberOfLines={1}>
              {t(address.target.targetId)}
            </Text>
            <Text variant="footnote" color="tint" numberOfLines={1}>
              {t('setAddress')}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
