import { FlashList } from '@shopify/flash-list';
import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomClearance } from '@/components/ui';
import type { SyncedCollection } from '@/store/syncedCollection';

import type { FavouriteActions, FavouriteItemProps } from './FavouriteCard';
import { OptionsSheet } from './OptionsSheet';

interface FavouriteListProps<Item> {
  collection: SyncedCollection<Item>;
  items: Item[];
  Row: ComponentType<FavouriteItemProps<Item>>;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function FavouriteList<Item>({
  collection,
  items,
  Row,
  header,
  emptyState,
}: FavouriteListProps<Item>): ReactNode {
  const bottomClearance = useBottomClearance();
  const { pending } = collection.useReplica();
  const [selectedActions, setSelectedActions] = useState<FavouriteActions | null>(null);

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={collection.getKey}
        renderItem={({ item }) => (
          <View className="px-4 pb-2">
            <Row
              item={item}
              isFailed={Boolean(pending[collection.getKey(item)]?.errorCode)}
              onShowOptions={setSelectedActions}
            />
          </View>
        )}
        // Anchoring would hide an item that is added at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={<View className="pt-12">{emptyState}</View>}
        contentContainerStyle={{ paddingBottom: bottomClearance + 8 }}
      />
      {selectedActions && (
        <OptionsSheet actions={selectedActions} onClose={() => setSelectedActions(null)} />
      )}
    </>
  );
}
