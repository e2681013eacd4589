import CalendarX from 'lucide-react-native/icons/calendar-x';
import IdCard from 'lucide-react-native/icons/id-card';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { requestSync } from '@/account/syncRequests';
import { useSyncStatus } from '@/account/useSyncStatus';
import { SignInPrompt } from '@/components/account/SignInPrompt';
import { EmptyState, Notice, OfflineBadge, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import { useMemberCard, useUser, type MemberCard } from '@/store/sessionStore';

import { useIsMembershipExpired } from './useIsMembershipExpired';
import { useRaisedBrightness } from './useRaisedBrightness';
import { WalletCard } from './WalletCard';

function PresentedCard({ card, isOffline }: { card: MemberCard; isOffline: boolean }): ReactNode {
  const { t } = useTranslation('account');
  const isExpired = useIsMembershipExpired(card);
  useRaisedBrightness();
  return (
    <>
      {isExpired && <Notice icon={CalendarX} color="priceMid" message={t('card.renew')} />}
      <WalletCard card={card} isExpired={isExpired} />
      {!isExpired && (
        <Text variant="footnote" color="secondary" className="px-4 text-center">
          {t('card.hint')}
        </Text>
      )}
      {isOffline && <OfflineBadge updatedAt={card.fetchedAt} />}
    </>
  );
}

export function MemberCardContent(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const user = useUser();
  const card = useMemberCard();
  const { state } = useSyncStatus();
  useEffect(() => requestSync(), []);

  if (card) return <PresentedCard card={card} isOffline={state === 'offline'} />;
  if (!user || state === 'expired') return <SignInPrompt />;
  if (state === 'syncing') {
    return (
      <SkeletonGroup>
        <Skeleton className="h-96" />
      </SkeletonGroup>
    );
  }
  const isOffline = state === 'offline';
  return (
    <EmptyState
      icon={IdCard}
      title={t(isOffline ? 'common:errors.offlineTitle' : 'card.noneTitle')}
      message={
        isOffline
          ? t('common:errors.needsConnection')
          : t('card.noneMessage', { email: user.email })
      }
      action={{ label: t('common:actions.retry'), onPress: requestSync }}
    />
  );
}
