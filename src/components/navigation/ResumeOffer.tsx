import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { getStopName } from '@/navigation/stopName';
import { useNavigationController } from '@/navigation/useNavigationController';
import { useNavigationStore } from '@/store/navigationStore';
import { clearSavedSession, isResumable, useSavedSessionStore } from '@/store/savedSessionStore';

/** Offers to resume a session that was saved but is not running, as after the app was killed. */
export function ResumeOffer(): ReactNode {
  const { t } = useTranslation('navigation');
  const controller = useNavigationController();
  const isRunning = useNavigationStore(
    ({ startup, guidance }) => startup !== null || guidance !== null,
  );
  const session = useSavedSessionStore((state) => (isRunning ? null : state.session));
  const isExpired = session !== null && !isResumable(session);

  useEffect(() => {
    if (isExpired) clearSavedSession();
  }, [isExpired]);

  if (!session || isExpired) return null;
  return (
    <ConfirmSheet
      visible
      title={t('resume.title')}
      message={t('resume.message', { name: getStopName(session.remainingStops.at(-1)!) })}
      confirmLabel={t('resume.confirm')}
      cancelLabel={t('resume.discard')}
      onConfirm={() => {
        void controller.resume(session);
        router.navigate('/navigation');
      }}
      onClose={clearSavedSession}
    />
  );
}
