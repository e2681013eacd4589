import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { useSyncStatus, type SyncState } from '@/account/useSyncStatus';
import type { ColorName } from '@/theme';

interface SyncAppearance {
  icon: LucideIcon;
  color: ColorName;
}

const appearances: Record<SyncState, SyncAppearance> = {
  guest: { icon: Smartphone, color: 'secondary' },
  expired: { icon: CloudAlert, color: 'priceMid' },
  failed: { icon: CloudAlert, color: 'error' },
  offline: { icon: CloudOff, color: 'secondary' },
  syncing: { icon: RefreshCw, color: 'tint' },
  synced: { icon: CloudCheck, color: 'priceLow' },
};

/** The sync state as an icon, a colour and one line of text. */
export function useSyncSummary(): SyncAppearance & { state: SyncState; label: string } {
  const { t } = useTranslation('account');
  const { state, unsentCount, failedCount } = useSyncStatus();

  function getLabel(): string {
    if (state === 'failed') return t('sync.failed', { count: failedCount });
    if (state === 'offline' && unsentCount > 0) return t('sync.waiting', { count: unsentCount });
    return t(`sync.${state}`);
  }

  return { ...appearances[state], state, label: getLabel() };
}
