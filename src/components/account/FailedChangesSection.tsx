import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui';
import { favourites } from '@/store/favouritesStore';
import { savedRoutes } from '@/store/savedRoutesStore';
import type { SyncedCollection } from '@/store/syncedCollection';
import { discardChange, setChangeError } from '@/sync/replica';

import { FailedItemRow, type FailedItem } from './FailedItemRow';

function useFailedItems<Item>(
  collection: SyncedCollection<Item>,
  getName: (record: Item) => string,
): FailedItem[] {
  const { getReplica, setReplica, useReplica } = collection;
  return Object.entries(useReplica().pending).flatMap(([key, { record, errorCode }]) => {
    if (errorCode === null) return [];
    return {
      key,
      errorCode,
      name: getName(record),
      requeue: () => setReplica(setChangeError(getReplica(), key, null)),
      discard: () => setReplica(discardChange(getReplica(), key)),
    };
  });
}

export function FailedChangesSection(): ReactNode {
  const { t } = useTranslation('account');
  const items = [
    ...useFailedItems(favourites, ({ label }) => label),
    ...useFailedItems(savedRoutes, ({ name }) => name),
  ];
  if (items.length === 0) return null;
  return (
    <Section title={t('failed.title')}>
      {items.map((item) => (
        <FailedItemRow key={item.key} item={item} />
      ))}
    </Section>
  );
}
