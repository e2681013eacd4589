import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { renderApp } from '../renderApp';
import { createAccountApi, EMAIL, pressButton, signIn, signOut } from './accountApi';

const BARCODE_VALUE = '12345678';

async function openMemberCard(validUntil = '2099-12-31') {
  const api = createAccountApi().on('get', '/member-card', () => ({
    userId: EMAIL,
    memberNumber: '1234 5678',
    holderName: 'Card Holder',
    barcodeValue: BARCODE_VALUE,
    fetchedAt: new Date().toISOString(),
    validUntil,
  }));
  const { services } = await renderApp({ url: '/more', api });
  await signIn();
  await pressButton(/Member card/);
  return services;
}

test('an account without a membership has no card', async () => {
  await renderApp({ url: '/more', api: createAccountApi() });

  await signIn();

  expect(screen.queryByText('Member card')).toBeNull();
});

test('an expired card asks for renewal', async () => {
  await openMemberCard('2020-01-31');

  expect(screen.getByText(/Renew it with the club/)).toBeOnTheScreen();
});

test('the brightness is raised only while the card is shown', async () => {
  const { brightness } = await openMemberCard();
  expect(brightness.isRaised).toBe(true);

  await pressButton('Back');

  expect(brightness.isRaised).toBe(false);
});

test('the card leaves the device at sign-out', async () => {
  await openMemberCard();
  expect(await AsyncStorage.getItem('store/session')).toContain(BARCODE_VALUE);

  await signOut();

  expect(await AsyncStorage.getItem('store/session')).not.toContain(BARCODE_VALUE);
});
