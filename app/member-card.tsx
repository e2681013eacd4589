import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberCardContent } from '@/components/memberCard/MemberCardContent';
import { Screen } from '@/components/ui';

export default function MemberCardScreen(): ReactNode {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('card.title')}>
      <MemberCardContent />
    </Screen>
  );
}
