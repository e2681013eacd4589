import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { requestSync } from '@/account/syncRequests';
import { Button, ListRow } from '@/components/ui';

export interface FailedItem {
  key: string;
  name: string;
  errorCode: string;
  requeue: () => void;
  discard: () => void;
}

/** A write that the server rejected, with its reason and the two ways to resolve it. */
export function FailedItemRow({ item }: { item: FailedItem }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const reason = t(item.errorCode === 'LIMIT_REACHED' ? 'failed.limitReached' : 'failed.rejected');

  function retryUpload(): void {
    item.requeue();
    requestSync();
  }

  return (
    <View role="group" aria-label={item.name}>
      <ListRow icon={TriangleAlert} iconColor="error" title={item.name} subtitle={reason} />
      <View className="flex-row gap-2 px-4 pb-3">
        <Button
          label={t('common:actions.retry')}
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={retryUpload}
        />
        <Button
          label={t('failed.discard')}
          variant="secondary"
          size="small"
          className="flex-1"
          onPress={item.discard}
        />
      </View>
    </View>
  );
}
