import BadgePercent from 'lucide-react-native/icons/badge-percent';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

export function BenefitBadge(): ReactNode {
  const { t } = useTranslation('fuel');
  return <Badge label={t('benefit')} icon={BadgePercent} color="club" />;
}
