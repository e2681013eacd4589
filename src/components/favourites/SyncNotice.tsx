import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/account/useSyncStatus';
import { useSyncSummary } from '@/components/account/useSyncSummary';
import { Notice } from '@/components/ui';

/** Shown only while changes cannot reach the account. */
export function SyncNotice(): ReactNode {
  const { t } = useTranslation(['favourites', 'account']);
  const { state, icon, color, label } = useSyncSummary();
  const { unsentCount } = useSyncStatus();
  const notice = { icon, color, message: label };

  if (state === 'expired') {
    return (
      <Notice
        {...notice}
        action={{ label: t('account:signIn.title'), onPress: () => router.push('/sign-in') }}
      />
    );
  }
  if (state === 'failed') {
    return (
      <Notice {...notice} action={{ label: t('review'), onPress: () => router.push('/account') }} />
    );
  }
  return state === 'offline' && unsentCount > 0 && <Notice {...notice} />;
}
