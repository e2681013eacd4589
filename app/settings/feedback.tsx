import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackForm } from '@/components/settings/FeedbackForm';
import { Screen, Text } from '@/components/ui';

export default function FeedbackScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('feedback.title')}>
      <Text color="secondary">{t('feedback.intro')}</Text>
      <FeedbackForm />
    </Screen>
  );
}
