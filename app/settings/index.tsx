import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutSection } from '@/components/settings/AboutSection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { DrivingSection } from '@/components/settings/DrivingSection';
import { StorageSection } from '@/components/settings/StorageSection';
import { Screen } from '@/components/ui';
import { VehicleSettingsSection } from '@/components/vehicles/VehicleSettingsSection';

export default function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('title')}>
      <DrivingSection />
      <VehicleSettingsSection />
      <DisplaySection />
      <StorageSection />
      <AboutSection />
    </Screen>
  );
}
