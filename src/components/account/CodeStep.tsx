import { useMutation } from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { startSession } from '@/account/session';
import { api, readData } from '@/api/client';
import { ApiError } from '@/api/errors';
import { Button, Screen, showErrorToast, showToast, TextField } from '@/components/ui';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useServices } from '@/services';
import { fontFamilies, textVariants } from '@/theme';

import { StepHeader } from './StepHeader';
import { useSendCode } from './useSendCode';

const CODE_LENGTH = 6;
const codeStyle = {
  fontFamily: fontFamilies.semibold,
  fontSize: textVariants.title1.fontSize,
  letterSpacing: 10,
  textAlign: 'center',
} as const;

/** Pasted text may hold spaces or the words around the code, so the field has no `maxLength`. */
function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactNode {
  const { t } = useTranslation('account');
  const { tokenStorage } = useServices();
  const [code, setCode] = useState('');
  const resend = useSendCode();
  const verification = useMutation({
    async mutationFn(code: string) {
      const session = await readData(api.POST('/auth/verify', { body: { email, code } }));
      await startSession(tokenStorage, session);
    },
    onError(error) {
      // A full field would ignore the next code, because paste and autofill append to it.
      if (error instanceof ApiError && error.code.startsWith('CODE_')) setCode('');
    },
  });

  useAndroidBack(onChangeEmail);

  function verifyCode(code: string): void {
    verification.mutate(code, { onSuccess: onSignedIn });
  }

  function changeCode(text: string): void {
    const nextCode = extractCode(text);
    if (nextCode === code || verification.isPending) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
    else verification.reset();
  }

  function resendCode(): void {
    resend.mutate(email, {
      onError: showErrorToast,
      onSuccess() {
        setCode('');
        verification.reset();
        showToast(t('signIn.codeResent'));
      },
    });
  }

  return (
    <Screen
      title={t('signIn.title')}
      onBack={onChangeEmail}
      footer={
        <Button
          label={t('signIn.title')}
          disabled={code.length < CODE_LENGTH}
          loading={verification.isPending}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <StepHeader
        icon={MailCheck}
        title={t('signIn.codeHeading')}
        message={t('signIn.codeIntro', { email })}
      />
      <View className="gap-2">
        <TextField
          label={t('signIn.code')}
          value={code}
          error={verification.error ? getErrorMessage(verification.error) : undefined}
          onChangeText={changeCode}
          inputMode="numeric"
          autoComplete="one-time-code"
          style={codeStyle}
          autoFocus
        />
        <View className="flex-row flex-wrap justify-between">
          <Button
            label={t('signIn.resend')}
            variant="plain"
            size="small"
            loading={resend.isPending}
            onPress={resendCode}
          />
          <Button
            label={t('signIn.changeEmail')}
            variant="plain"
            size="small"
            onPress={onChangeEmail}
          />
        </View>
      </View>
    </Screen>
  );
}
