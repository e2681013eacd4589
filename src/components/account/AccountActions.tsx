import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAccount, signOut } from '@/account/session';
import { useSyncStatus } from '@/account/useSyncStatus';
import { api, readData } from '@/api/client';
import { ConfirmSheet, goBack, ListRow, Section, showErrorToast, showToast } from '@/components/ui';
import { useServices } from '@/services';

const EXPORT_FILE_NAME = 'wayfill-account.json';

export function AccountActions({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation('account');
  const { tokenStorage, fileSharing } = useServices();
  const { state, unsentCount } = useSyncStatus();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const isExpired = state === 'expired';

  function leaveScreen(message: string): void {
    showToast(message);
    goBack();
  }

  const exporting = useMutation({
    async mutationFn() {
      const data = await readData(api.GET('/account/export'));
      await fileSharing.shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(data, null, 2));
    },
    onError: showErrorToast,
  });
  const signingOut = useMutation({
    mutationFn: () => signOut(tokenStorage),
    onSuccess: () => leaveScreen(t('signOut.done')),
    onError: showErrorToast,
  });
  const deletion = useMutation({
    mutationFn: () => deleteAccount(tokenStorage, userId),
    onSuccess: () => leaveScreen(t('delete.done')),
    onError: showErrorToast,
  });

  return (
    <>
      <Section title={t('export.section')}>
        <ListRow
          icon={Download}
          title={t('export.title')}
          subtitle={t('export.description')}
          disabled={isExpired || exporting.isPending}
          onPress={() => exporting.mutate()}
        />
        <ListRow
          icon={Trash2}
          title={t('delete.title')}
          destructive
          disabled={isExpired}
          onPress={() => setOpenSheet('delete')}
        />
      </Section>
      <Section>
        <ListRow
          icon={LogOut}
          iconColor="secondary"
          title={t('signOut.title')}
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
      </Section>
      <ConfirmSheet
        visible={openSheet === 'signOut'}
        title={t('signOut.question')}
        message={
          unsentCount > 0 ? t('signOut.unsent', { count: unsentCount }) : t('signOut.message')
        }
        confirmLabel={t('signOut.title')}
        loading={signingOut.isPending}
        onConfirm={() => signingOut.mutate()}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        visible={openSheet === 'delete'}
        title={t('delete.question')}
        message={t('delete.message')}
        confirmLabel={t('delete.title')}
        destructive
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
