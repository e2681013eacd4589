import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';

import {
  Button,
  ConfirmSheet,
  goBack,
  ListRow,
  Screen,
  Section,
  showUndoToast,
  SwitchRow,
} from '@/components/ui';
import type { VehicleProfile } from '@/services/routing';
import {
  deleteVehicle,
  saveVehicle,
  selectDefaultVehicle,
  updateVehicleSettings,
  useVehiclesStore,
  type Vehicle,
} from '@/store/vehiclesStore';

import { VehicleFields } from './VehicleFields';
import { createFormInput, vehicleFormSchema } from './vehicleFormSchema';

interface VehicleEditorProps {
  /** Undefined for a new vehicle. */
  vehicle: Vehicle | undefined;
  initialProfile: VehicleProfile;
  onSaved?: (vehicle: Vehicle) => void;
}

export function VehicleEditor({ vehicle, initialProfile, onSaved }: VehicleEditorProps): ReactNode {
  const { t } = useTranslation(['vehicles', 'common']);
  const defaultVehicle = useVehiclesStore(selectDefaultVehicle);
  const isAlreadyDefault = defaultVehicle?.id === vehicle?.id;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(vehicleFormSchema),
    defaultValues: createFormInput(vehicle?.name ?? '', initialProfile, isAlreadyDefault),
  });
  const { field: isDefault } = useController({ control, name: 'isDefault' });
  const [phase, setPhase] = useState<'editing' | 'confirming' | 'leaving'>('editing');

  usePreventRemove(formState.isDirty && phase !== 'leaving', () => setPhase('confirming'));
  useEffect(() => {
    if (phase === 'leaving') goBack();
  }, [phase]);

  const submitForm = handleSubmit((values) => {
    const savedVehicle = {
      id: vehicle?.id ?? uuid.v4(),
      name: values.name,
      profile: values.profile,
    };
    saveVehicle(savedVehicle);
    if (values.isDefault) updateVehicleSettings({ defaultVehicleId: savedVehicle.id });
    onSaved?.(savedVehicle);
    setPhase('leaving');
  });

  function deleteAndLeave(deletedVehicle: Vehicle): void {
    showUndoToast(t('deleted', { name: deletedVehicle.name }), deleteVehicle(deletedVehicle));
    setPhase('leaving');
  }

  return (
    <Screen
      title={t(vehicle ? 'edit' : 'add')}
      footer={
        <Button
          label={t('common:actions.save')}
          disabled={formState.isSubmitting || phase === 'leaving'}
          onPress={() => void submitForm()}
        />
      }
    >
      <VehicleFields control={control} />
      {!isAlreadyDefault && (
        <Section footer={t('defaultHint')}>
          <SwitchRow
            title={t('form.isDefault')}
            value={isDefault.value}
            onChange={isDefault.onChange}
          />
        </Section>
      )}
      {vehicle && (
        <Section>
          <ListRow destructive title={t('form.delete')} onPress={() => deleteAndLeave(vehicle)} />
        </Section>
      )}
      <ConfirmSheet
        destructive
        visible={phase === 'confirming'}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={() => setPhase('leaving')}
        onClose={() => setPhase('editing')}
      />
    </Screen>
  );
}
