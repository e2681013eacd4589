import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openCarHome } from '@/car/useCarActions';
import { FeedbackForm } from '@/components/settings/FeedbackForm';
import { EmptyState } from '@/components/ui';
import { useIsVehicleStopped } from '@/store/carStore';

import { CarHeader, CarScreen } from './CarScreen';

export function CarFeedback(): ReactNode {
  const { t } = useTranslation(['car', 'settings']);
  const isStopped = useIsVehicleStopped();
  return (
    <CarScreen header={<CarHeader title={t('settings:feedback.title')} />}>
      {isStopped ? (
        <FeedbackForm onSubmitted={openCarHome} />
      ) : (
        <EmptyState
          icon={KeyboardOff}
          title={t('keyboardLocked')}
          message={t('feedback.draftKept')}
        />
      )}
    </CarScreen>
  );
}
