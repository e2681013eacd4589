import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { uploadGuestRecords } from '@/account/session';
import { useGuestRecordCounts } from '@/account/useSyncStatus';
import { Button, ListRow, Screen, Section } from '@/components/ui';

import { StepHeader } from './StepHeader';

export function GuestUploadStep({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation('account');
  const { placeCount, routeCount } = useGuestRecordCounts();

  function acceptUpload(): void {
    uploadGuestRecords();
    onDone();
  }

  return (
    <Screen
      title={t('guestUpload.title')}
      footer={
        <>
          <Button label={t('guestUpload.accept')} onPress={acceptUpload} />
          <Button label={t('guestUpload.decline')} variant="plain" onPress={onDone} />
        </>
      }
    >
      <StepHeader
        icon={CloudUpload}
        title={t('guestUpload.heading')}
        message={t('guestUpload.intro')}
      />
      <Section footer={t('guestUpload.declineHint')}>
        {placeCount > 0 && (
          <ListRow
            icon={Star}
            iconColor="star"
            title={t('guestUpload.places', { count: placeCount })}
          />
        )}
        {routeCount > 0 && (
          <ListRow
            icon={Route}
            iconColor="route"
            title={t('guestUpload.routes', { count: routeCount })}
          />
        )}
      </Section>
    </Screen>
  );
}
