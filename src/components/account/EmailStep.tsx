import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, Text, TextField } from '@/components/ui';
import { getErrorMessage } from '@/i18n/errorMessages';

import { StepHeader } from './StepHeader';
import { isInvalidEmailError, useSendCode } from './useSendCode';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation('account');
  const [text, setText] = useState(initialEmail);
  const { mutate: sendCode, isPending, error, reset } = useSendCode();
  const email = text.trim();

  function submitEmail(): void {
    if (email && !isPending) sendCode(email, { onSuccess: () => onCodeSent(email) });
  }

  function getFieldError(): string | undefined {
    if (!error) return undefined;
    return isInvalidEmailError(error) ? t('signIn.invalidEmail') : getErrorMessage(error);
  }

  return (
    <Screen
      title={t('signIn.title')}
      footer={
        <Button
          label={t('signIn.sendCode')}
          disabled={!email}
          loading={isPending}
          onPress={submitEmail}
        />
      }
    >
      <StepHeader icon={UserRound} title={t('signIn.heading')} message={t('signIn.intro')} />
      <TextField
        label={t('signIn.email')}
        icon={Mail}
        value={text}
        error={getFieldError()}
        onChangeText={(value) => {
          setText(value);
          if (error) reset();
        }}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
      <Text variant="footnote" color="secondary">
        {t('signIn.memberHint')}
      </Text>
    </Screen>
  );
}
