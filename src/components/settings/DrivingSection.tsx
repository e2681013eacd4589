import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FUEL_TYPES } from '@/api/fuel';
import { Section } from '@/components/ui';
import { updateSettings, useSettingsStore } from '@/store/settingsStore';

import { PickerRow } from './PickerRow';

export function DrivingSection(): ReactNode {
  const { t } = useTranslation(['settings', 'fuel']);
  const fuelType = useSettingsStore((settings) => settings.fuelType);
  return (
    <Section title={t('sections.driving')}>
      <PickerRow
        icon={Fuel}
        title={t('fuel')}
        options={FUEL_TYPES.map((value) => ({ value, label: t(`fuel:types.${value}`) }))}
        value={fuelType}
        onChange={(value) => updateSettings({ fuelType: value })}
      />
    </Section>
  );
}
