import Constants from 'expo-constants';
import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCard } from '@/components/account/AccountCard';
import { CarModeRow } from '@/components/car/CarModeButton';
import { MemberCardRow } from '@/components/memberCard/MemberCardRow';
import { AboutSection } from '@/components/settings/AboutSection';
import { openTraffic } from '@/components/traffic/openTraffic';
import { ListRow, Screen, Section, Text } from '@/components/ui';
import { useMemberCard } from '@/store/sessionStore';

export default function MoreScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'traffic']);
  const memberCard = useMemberCard();
  return (
    <Screen title={t('common:tabs.more')}>
      <AccountCard />
      <Section>
        {memberCard && <MemberCardRow card={memberCard} />}
        <ListRow
          icon={TrafficCone}
          iconColor="priceMid"
          title={t('traffic:title')}
          subtitle={t('traffic:summary')}
          onPress={() => openTraffic()}
        />
        <CarModeRow />
        <ListRow
          icon={Settings}
          title={t('title')}
          subtitle={t('summary')}
          onPress={() => router.push('/settings')}
        />
      </Section>
      <AboutSection />
      <Text variant="caption" color="secondary" className="text-center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
