import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '@/components/ui';
import { useServices } from '@/services';

/** Turns car mode on from a map. */
export function CarModeButton({ size }: { size?: number }): ReactNode {
  const { t } = useTranslation('car');
  const { carConnection } = useServices();
  return (
    <IconButton
      icon={CarFront}
      label={t('title')}
      variant="floating"
      size={size}
      onPress={() => carConnection.connect()}
    />
  );
}

/** Turns car mode on from a list. */
export function CarModeRow(): ReactNode {
  const { t } = useTranslation('car');
  const { carConnection } = useServices();
  return (
    <ListRow
      icon={CarFront}
      title={t('title')}
      subtitle={t('summary')}
      value={t('beta')}
      onPress={() => carConnection.connect()}
    />
  );
}
