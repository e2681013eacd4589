import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button, Card, Icon, IconTile, Text } from '@/components/ui';
import { useUser, type User } from '@/store/sessionStore';

import { Avatar } from './Avatar';
import { useSyncSummary } from './useSyncSummary';

function SignInCard(): ReactNode {
  const { t } = useTranslation('account');
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={UserRound} size={52} />
        <View className="flex-1 gap-0.5">
          <Text variant="headline">{t('signIn.heading')}</Text>
          <Text variant="footnote" color="secondary">
            {t('signIn.benefit')}
          </Text>
        </View>
      </View>
      <Button label={t('signIn.title')} onPress={() => router.push('/sign-in')} />
    </Card>
  );
}

function UserCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation('account');
  const { icon, color, label } = useSyncSummary();
  return (
    <Pressable
      role="button"
      aria-label={`${t('title')}, ${user.displayName}, ${label}`}
      className="active:opacity-70"
      onPress={() => router.push('/account')}
    >
      <Card className="flex-row items-center gap-3 p-4">
        <Avatar name={user.displayName} size={52} />
        <View className="flex-1 gap-1">
          <Text variant="headline" numberOfLines={1}>
            {user.displayName}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Icon icon={icon} color={color} size={16} />
            <Text variant="footnote" color="secondary" className="flex-1">
              {label}
            </Text>
          </View>
        </View>
        <Icon icon={ChevronRight} size={18} color="secondary" />
      </Card>
    </Pressable>
  );
}

/** The head of the More tab: the account with its sync state, or the invitation to sign in. */
export function AccountCard(): ReactNode {
  const user = useUser();
  return user ? <UserCard user={user} /> : <SignInCard />;
}
