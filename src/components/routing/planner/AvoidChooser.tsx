import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import Mountain from 'lucide-react-native/icons/mountain';
import Search from 'lucide-react-native/icons/search';
import Ship from 'lucide-react-native/icons/ship';
import Ticket from 'lucide-react-native/icons/ticket';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Chip, ChipGroup, Section, Sheet, TextField } from '@/components/ui';
import { CountryChecklist } from '@/components/vehicles/CountryChecklist';
import { useCountryName } from '@/hooks/useCountryName';
import { updateAvoidOptions, useRouteDraftStore } from '@/store/routeDraftStore';
import { isMotorised } from '@/store/vehiclesStore';
import { toggleValue } from '@/utils/arrays';

import { useDraftVehicle } from '../useDraftRequest';

const AVOID_FLAGS = [
  { flag: 'avoidTolls', icon: Coins, needsMotor: true },
  { flag: 'avoidVignettes', icon: Ticket, needsMotor: true },
  { flag: 'avoidFerries', icon: Ship, needsMotor: true },
  { flag: 'avoidTunnels', icon: Mountain, needsMotor: false },
] as const;

export function AvoidChooser(): ReactNode {
  const { t } = useTranslation(['routing', 'common']);
  const getCountryName = useCountryName();
  const options = useRouteDraftStore((draft) => draft.avoidOptions);
  const hasMotor = isMotorised(useDraftVehicle().profile.type);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [filterText, setFilterText] = useState('');
  const setCountries = (avoidCountries: string[]) => updateAvoidOptions({ avoidCountries });

  function closePicker(): void {
    setIsPickerOpen(false);
    setFilterText('');
  }

  return (
    <View>
      <Section title={t('avoid.title')} footer={t('avoid.hint')}>
        <View className="px-3 py-2">
          <ChipGroup>
            {AVOID_FLAGS.filter(({ needsMotor }) => hasMotor || !needsMotor).map(
              ({ flag, icon }) => (
                <Chip
                  key={flag}
                  icon={icon}
                  label={t(`avoid.${flag}`)}
                  selected={options[flag]}
                  onPress={() => updateAvoidOptions({ [flag]: !options[flag] })}
                />
              ),
            )}
            <Chip
              role="button"
              icon={Globe}
              label={`${t('avoid.countries')}…`}
              onPress={() => setIsPickerOpen(true)}
            />
            {options.avoidCountries.map((code) => (
              <Chip
                key={code}
                selected
                role="button"
                label={getCountryName(code)}
                aria-label={t('avoid.allowCountry', { country: getCountryName(code) })}
                trailingIcon={X}
                onPress={() => setCountries(toggleValue(options.avoidCountries, code))}
              />
            ))}
          </ChipGroup>
        </View>
      </Section>
      <Sheet
        visible={isPickerOpen}
        onClose={closePicker}
        title={t('avoid.countriesTitle')}
        snapPoints={['75%']}
        header={
          <TextField
            hideLabel
            icon={Search}
            label={t('avoid.findCountry')}
            placeholder={t('avoid.findCountry')}
            autoCorrect={false}
            onChangeText={setFilterText}
          />
        }
        footer={<Button label={t('common:actions.done')} onPress={closePicker} />}
      >
        <CountryChecklist
          list="avoidable"
          filterText={filterText}
          selectedCodes={options.avoidCountries}
          onChange={setCountries}
        />
      </Sheet>
    </View>
  );
}
