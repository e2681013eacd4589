import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import {
  closeFeedbackRequest,
  useFeedbackRequestStore,
  useIsVehicleStopped,
} from '@/store/carStore';
import { useHasSession } from '@/store/navigationStore';

import { CarDialog } from './CarDialog';

/** Waits for the session's end as well as for a standstill, so a red light never triggers it. */
export function FeedbackRequest(): ReactNode {
  const { t } = useTranslation('car');
  const isDue = useFeedbackRequestStore(({ status }) => status === 'due');
  const isStopped = useIsVehicleStopped();
  const hasSession = useHasSession();
  const isFocused = useIsFocused();
  if (!isDue || !isStopped || hasSession || !isFocused) return null;
  return (
    <CarDialog
      title={t('feedback.question')}
      message={t('feedback.message')}
      onClose={closeFeedbackRequest}
    >
      <Button
        label={t('feedback.dismiss')}
        variant="neutral"
        className="grow"
        onPress={closeFeedbackRequest}
      />
      <Button
        label={t('feedback.accept')}
        className="grow"
        onPress={() => {
          closeFeedbackRequest();
          router.push('/car/feedback');
        }}
      />
    </CarDialog>
  );
}
