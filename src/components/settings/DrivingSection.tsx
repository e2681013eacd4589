import Fuel from 'lucide-react-native/icons/fuel';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FUEL_TYPES } from '@/api/fuel';
import { Section, SwitchRow } from '@/components/ui';
import { useNavigationController } from '@/navigation/useNavigationController';
import { useVoiceStore } from '@/store/navigationStore';
import { updateSettings, useSettingsStore } from '@/store/settingsStore';

import { PickerRow } from './PickerRow';

export function DrivingSection(): ReactNode {
  const { t } = useTranslation(['settings', 'fuel']);
  const fuelType = useSettingsStore((settings) => settings.fuelType);
  const isMuted = useVoiceStore((voice) => voice.isMuted);
  const navigation = useNavigationController();
  return (
    <Section title={t('sections.driving')}>
      <PickerRow
        icon={Fuel}
        title={t('fuel')}
        options={FUEL_TYPES.map((value) => ({ value, label: t(`fuel:types.${value}`) }))}
        value={fuelType}
        onChange={(value) => updateSettings({ fuelType: value })}
      />
      <SwitchRow
        icon={Volume2}
        title={t('voice')}
        value={!isMuted}
        onChange={(isOn) => navigation.setMuted(!isOn)}
      />
    </Section>
  );
}
