import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

/** The content of a screen that needs an account, for a guest. */
export function SignInPrompt(): ReactNode {
  const { t } = useTranslation('account');
  return (
    <EmptyState
      icon={UserRound}
      title={t('signIn.heading')}
      message={t('signIn.benefit')}
      action={{ label: t('signIn.title'), onPress: () => router.push('/sign-in') }}
    />
  );
}
