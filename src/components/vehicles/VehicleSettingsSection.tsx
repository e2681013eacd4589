import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import Ticket from 'lucide-react-native/icons/ticket';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Section, Sheet, Text } from '@/components/ui';
import { useCountryName } from '@/hooks/useCountryName';
import { useFormatters } from '@/hooks/useFormatters';
import {
  selectDefaultVehicle,
  updateVehicleSettings,
  useVehiclesStore,
} from '@/store/vehiclesStore';

import { CountryChecklist } from './CountryChecklist';
import { TariffSheet } from './TariffSheet';

/** The Settings rows for vehicles, the electricity tariff and owned vignettes. */
export function VehicleSettingsSection(): ReactNode {
  const { t } = useTranslation('vehicles');
  const { formatMoney } = useFormatters();
  const getCountryName = useCountryName();
  const state = useVehiclesStore();
  const [openSheet, setOpenSheet] = useState<'tariff' | 'vignettes' | null>(null);
  const { electricityTariff, ownedVignettes } = state;
  const closeSheet = () => setOpenSheet(null);
  const vignettesValue =
    ownedVignettes.length > 1
      ? t('vignettes.count', { count: ownedVignettes.length })
      : (ownedVignettes.map(getCountryName)[0] ?? t('none'));
  return (
    <>
      <Section title={t('section')}>
        <ListRow
          icon={Car}
          title={t('title')}
          value={selectDefaultVehicle(state)?.name ?? t('none')}
          onPress={() => router.push('/vehicles')}
        />
        <ListRow
          icon={Zap}
          title={t('tariff.title')}
          value={
            electricityTariff === null
              ? t('tariff.notSet')
              : `${formatMoney(electricityTariff)}/kWh`
          }
          onPress={() => setOpenSheet('tariff')}
        />
        <ListRow
          icon={Ticket}
          title={t('vignettes.title')}
          value={vignettesValue}
          onPress={() => setOpenSheet('vignettes')}
        />
      </Section>
      <TariffSheet visible={openSheet === 'tariff'} onClose={closeSheet} />
      <Sheet visible={openSheet === 'vignettes'} onClose={closeSheet} title={t('vignettes.title')}>
        <Text variant="footnote" color="secondary">
          {t('vignettes.hint')}
        </Text>
        <CountryChecklist
          list="vignette"
          selectedCodes={ownedVignettes}
          onChange={(codes) => updateVehicleSettings({ ownedVignettes: codes })}
        />
      </Sheet>
    </>
  );
}
