import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Signpost}
      title={t('notFound.title')}
      action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
    />
  );
}
