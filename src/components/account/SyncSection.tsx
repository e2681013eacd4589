import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { uploadGuestRecords } from '@/account/session';
import { requestSync } from '@/account/syncRequests';
import { useGuestRecordCounts } from '@/account/useSyncStatus';
import { Button, IconButton, ListRow, Section } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useConnectionStore, useSessionStore } from '@/store/sessionStore';

import { useSyncSummary } from './useSyncSummary';

export function SyncSection(): ReactNode {
  const { t } = useTranslation('account');
  const { formatAge } = useFormatters();
  const now = useNow();
  const { state, icon, color, label } = useSyncSummary();
  const lastSyncedAtMs = useSessionStore((session) => session.lastSyncedAtMs);
  const isSyncing = useConnectionStore((connection) => connection.isSyncing);
  const guestCount = useGuestRecordCounts().totalCount;

  if (state === 'expired') {
    return (
      <Section title={t('sync.title')}>
        <View>
          <ListRow icon={icon} iconColor={color} title={label} subtitle={t('sync.expiredHint')} />
          <Button
            label={t('signIn.again')}
            className="mx-4 mb-4 mt-1"
            onPress={() => router.push('/sign-in')}
          />
        </View>
      </Section>
    );
  }

  return (
    <Section title={t('sync.title')} footer={t('sync.explanation')}>
      <ListRow
        icon={icon}
        iconColor={color}
        title={label}
        subtitle={
          lastSyncedAtMs ? t('sync.lastSynced', { age: formatAge(lastSyncedAtMs, now) }) : undefined
        }
        trailing={
          <IconButton
            icon={RefreshCw}
            color="tint"
            label={t('sync.syncNow')}
            disabled={isSyncing}
            onPress={requestSync}
          />
        }
      />
      {guestCount > 0 && (
        <ListRow
          icon={CloudUpload}
          title={t('guestUpload.accept')}
          subtitle={t('guestUpload.remaining', { count: guestCount })}
          onPress={uploadGuestRecords}
        />
      )}
    </Section>
  );
}
