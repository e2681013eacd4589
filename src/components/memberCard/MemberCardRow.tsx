import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import type { MemberCard } from '@/store/sessionStore';

import { useIsMembershipExpired } from './useIsMembershipExpired';

export function MemberCardRow({ card }: { card: MemberCard }): ReactNode {
  const { t } = useTranslation('account');
  const isExpired = useIsMembershipExpired(card);
  return (
    <ListRow
      icon={IdCard}
      iconColor="club"
      title={t('card.title')}
      subtitle={isExpired ? t('card.expired') : card.memberNumber}
      onPress={() => router.push('/member-card')}
    />
  );
}
