import { router } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '@/components/ui';

export function AboutSection(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Section title={t('sections.about')}>
      <ListRow
        icon={MessageSquareText}
        iconColor="secondary"
        title={t('feedback.title')}
        onPress={() => router.push('/settings/feedback')}
      />
      <ListRow
        icon={ShieldCheck}
        iconColor="secondary"
        title={t('privacy.title')}
        onPress={() => router.push('/settings/privacy')}
      />
      <ListRow
        icon={Database}
        iconColor="secondary"
        title={t('credits.title')}
        onPress={() => router.push('/settings/credits')}
      />
    </Section>
  );
}
