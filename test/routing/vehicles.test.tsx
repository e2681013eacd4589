import { fireEvent, screen } from 'expo-router/testing-library';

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

test('an electric vehicle keeps its battery values and drops the hidden tank size', async () => {
  await openNewVehicle();
  typeInto('Tank size', '9999');

  await pressControl('radio', 'Electric');
  typeInto('Usable battery', '58');
  typeInto('Maximum charging power', '120');
  await pressControl('radio', 'CHAdeMO');
  await pressControl('button', 'Save');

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
