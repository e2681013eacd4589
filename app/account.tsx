import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountActions } from '@/components/account/AccountActions';
import { Avatar } from '@/components/account/Avatar';
import { FailedChangesSection } from '@/components/account/FailedChangesSection';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { SyncSection } from '@/components/account/SyncSection';
import { Screen, Text } from '@/components/ui';
import { useUser } from '@/store/sessionStore';

export default function AccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const user = useUser();

  if (!user) {
    return (
      <Screen title={t('title')}>
        <SignInPrompt />
      </Screen>
    );
  }

  return (
    <Screen title={t('title')}>
      <View className="items-center gap-1">
        <Avatar name={user.displayName} size={76} />
        <Text variant="title2" className="pt-2 text-center">
          {user.displayName}
        </Text>
        <Text color="secondary" className="text-center">
          {user.email}
        </Text>
      </View>
      <SyncSection />
      <FailedChangesSection />
      <AccountActions userId={user.id} />
    </Screen>
  );
}
