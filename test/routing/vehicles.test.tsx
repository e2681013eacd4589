import { fireEvent, screen } from 'expo-router/testing-library';

import { useSettingsStore } from '@/store/settingsStore';
import { getDefaultProfile, saveVehicle, useVehiclesStore } from '@/store/vehiclesStore';

import { press, renderApp } from '../renderApp';

function typeInto(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function openNewVehicle() {
  await renderApp({ url: '/vehicles' });
  await press('button', 'Add vehicle');
}

test('a decimal comma is accepted, and the first vehicle becomes the default', async () => {
  await openNewVehicle();

  await press('radio', 'Motorhome');
  await press('radio', 'Diesel');
  typeInto('Consumption', '10,5');
  typeInto('Height', '2.9');
  await press('button', 'Save');

  expect(screen.getByText('Diesel · 10.5 l/100 km · 2.9 m')).toBeOnTheScreen();
  expect(getDefaultProfile()).toMatchObject({ type: 'MOTORHOME', consumptionPer100: 10.5 });
});

describe('with imperial units', () => {
  async function openNewMotorhome() {
    useSettingsStore.setState({ units: 'imperial' });
    await openNewVehicle();
    await press('radio', 'Motorhome');
  }

  test('values are shown as typed and stored in metric units', async () => {
    await openNewMotorhome();

    typeInto('Consumption', '28');
    typeInto('Height', '9');
    typeInto('Plus inches', '10');
    typeInto('Weight', '7716');
    await press('button', 'Save');

    expect(screen.getByText(/28 mpg \(UK\) · 9 ft 10 in · 7,716 lb/)).toBeOnTheScreen();
    expect(getDefaultProfile()).toMatchObject({
      consumptionPer100: 10.0886,
      heightM: 2.9972,
      weightT: 3.4999,
    });
  });

  test('feet with decimals are refused', async () => {
    await openNewMotorhome();

    typeInto('Height', '9.10');
    await press('button', 'Save');

    expect(screen.getByText('Enter whole feet from 4 to 15.')).toBeOnTheScreen();
  });
});

test('a stored value of four digits is edited without a thousands separator', async () => {
  const profile = { type: 'CAR', fuelType: 'ELECTRIC', maxChargingPowerKw: 1000 } as const;
  saveVehicle({ id: 'van', name: 'Van', profile });
  await renderApp({ url: '/vehicles' });

  await press('button', /Van/);

  expect(screen.getByLabelText('Maximum charging power')).toHaveDisplayValue('1000');
});

test('an electric vehicle keeps its battery values and drops the hidden tank size', async () => {
  await openNewVehicle();
  typeInto('Tank size', '9999');

  await press('radio', 'Electric');
  typeInto('Usable battery', '58');
  typeInto('Maximum charging power', '120');
  await press('radio', 'CHAdeMO');
  await press('button', 'Save');

  const profile = getDefaultProfile();
  expect(profile).toMatchObject({
    batteryCapacityKwh: 58,
    maxChargingPowerKw: 120,
    plugType: 'CHADEMO',
  });
  expect(profile.tankCapacity).toBeUndefined();
});

test.each(['6,5,1', '0', '1e1'])(
  'the consumption "%s" is refused beside its field',
  async (text) => {
    await openNewVehicle();

    typeInto('Consumption', text);
    await press('button', 'Save');

    expect(screen.getByText('Enter a number from 0.5 to 100.')).toBeOnTheScreen();
    expect(useVehiclesStore.getState().vehicles).toEqual([]);
  },
);

test('going back asks before typed values are discarded', async () => {
  await openNewVehicle();
  typeInto('Name', 'Golf');

  await press('button', 'Back');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  await press('button', 'Discard');

  expect(screen.getByText('No vehicles yet')).toBeOnTheScreen();
});

test('deleting a vehicle can be undone', async () => {
  saveVehicle({ id: 'golf', name: 'Golf', profile: { type: 'CAR', fuelType: 'E10' } });
  await renderApp({ url: '/vehicles' });

  await press('button', /Golf/);
  await press('button', 'Delete vehicle');
  expect(screen.getByText('No vehicles yet')).toBeOnTheScreen();
  await press('button', 'Undo');

  expect(screen.getByRole('button', { name: /Golf/ })).toBeOnTheScreen();
});
