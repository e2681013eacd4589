import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGuestRecordCounts } from '@/account/useSyncStatus';
import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { GuestUploadStep } from '@/components/account/GuestUploadStep';
import { goBack, showToast } from '@/components/ui';
import { useUser } from '@/store/sessionStore';

export default function SignInScreen(): ReactNode {
  const { t } = useTranslation('account');
  const [email, setEmail] = useState(useUser()?.email ?? '');
  const [step, setStep] = useState<'email' | 'code' | 'guestUpload'>('email');
  const hasGuestRecords = useGuestRecordCounts().totalCount > 0;

  function finishSignIn(): void {
    showToast(t('signIn.success', { email }));
    goBack();
  }

  if (step === 'guestUpload') return <GuestUploadStep onDone={finishSignIn} />;
  if (step === 'code') {
    return (
      <CodeStep
        email={email}
        onChangeEmail={() => setStep('email')}
        onSignedIn={hasGuestRecords ? () => setStep('guestUpload') : finishSignIn}
      />
    );
  }
  return (
    <EmailStep
      initialEmail={email}
      onCodeSent={(address) => {
        setEmail(address);
        setStep('code');
      }}
    />
  );
}
