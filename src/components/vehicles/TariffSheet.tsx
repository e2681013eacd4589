import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Sheet } from '@/components/ui';
import { updateVehicleSettings, useVehiclesStore } from '@/store/vehiclesStore';

import { DecimalField } from './DecimalField';
import { createDecimalSchema, formatDecimalInput } from './decimalInput';

const tariffSchema = z.object({ electricityTariff: createDecimalSchema(0, 3) });

interface TariffSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function TariffSheet({ visible, onClose }: TariffSheetProps): ReactNode {
  const { t } = useTranslation(['vehicles', 'common']);
  const tariff = useVehiclesStore((state) => state.electricityTariff);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(tariffSchema),
    values: { electricityTariff: formatDecimalInput(tariff) },
  });
  const submitForm = handleSubmit((values) => {
    onClose();
    updateVehicleSettings(values);
  });
  return (
    <Sheet visible={visible} onClose={onClose} title={t('tariff.title')}>
      <DecimalField
        control={control}
        name="electricityTariff"
        label={t('tariff.label')}
        hint={t('tariff.hint')}
        unit="€/kWh"
      />
      <Button label={t('common:actions.save')} onPress={() => void submitForm()} />
    </Sheet>
  );
}
