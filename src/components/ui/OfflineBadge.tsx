import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { Icon } from './Icon';
import { Text } from './Text';

/** Marks cached data. `updatedAt` is when it was fetched, such as a query's `dataUpdatedAt`. */
export function OfflineBadge({ updatedAt }: { updatedAt?: number | string }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const now = useNow();
  return (
    <View
      role="status"
      className="flex-row items-center gap-1.5 self-center rounded-full bg-text px-3 py-1.5"
    >
      <Icon icon={CloudOff} size={14} color="background" />
      <Text variant="caption" weight="semibold" color="background" className="shrink">
        {updatedAt ? t('offlineWithAge', { age: formatAge(updatedAt, now) }) : t('offline')}
      </Text>
    </View>
  );
}
