import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui';
import { languageNames, type Language } from '@/i18n';
import { updateSettings, useSettingsStore, type Settings } from '@/store/settingsStore';

import { PickerRow } from './PickerRow';

const THEMES = ['system', 'light', 'dark'] as const;
const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
const languageOptions = (Object.keys(languageNames) as Language[]).map((value) => ({
  value,
  label: languageNames[value],
}));

export function DisplaySection(): ReactNode {
  const { t } = useTranslation('settings');
  const settings = useSettingsStore();
  return (
    <Section title={t('sections.display')}>
      <PickerRow<Settings['language']>
        icon={Languages}
        title={t('language.title')}
        options={[{ value: 'system', label: t('language.system') }, ...languageOptions]}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
      <PickerRow
        icon={Ruler}
        title={t('units.title')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`units.${value}`) }))}
        value={settings.units}
        onChange={(units) => updateSettings({ units })}
      />
      <PickerRow
        icon={SunMoon}
        title={t('theme.title')}
        options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
    </Section>
  );
}
