import { fireEvent, screen } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';

import { addRecentPlace } from '@/store/recentsStore';

import { createSimulatedSpeechRecognition } from '../../dev/simulatedSpeechRecognition';
import { createFakeRouting, createSearchResult } from '../fakes/fakeRouting';
import { press } from '../renderApp';
import { listRemainingStops, renderCarApp } from './carHarness';

const queryInput = () => screen.queryByRole('searchbox');

async function openSearch(options = {}) {
  const car = await renderCarApp(options);
  await press('button', 'Where to?');
  return car;
}

test('typing lists at most 12 results while the car stands', async () => {
  const places = Array.from({ length: 20 }, (_, index) =>
    createSearchResult({ name: `Lindau ${index}` }),
  );
  const car = await openSearch({ services: { routing: createFakeRouting(places) } });
  await car.applyChange(() => fireEvent.changeText(queryInput()!, 'Lind'));
  expect(screen.getAllByTestId('car-row')).toHaveLength(12);
});

test('the keyboard closes when the car starts, and the text stays', async () => {
  const car = await openSearch();
  await car.applyChange(() => fireEvent.changeText(queryInput()!, 'Lind'));
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await car.holdSpeed(5);
  expect(dismiss).toHaveBeenCalled();
  expect(queryInput()).toBeNull();
  expect(screen.getByText('Lind')).toBeOnTheScreen();
});

test('a GPS dropout does not unlock the keyboard', async () => {
  const car = await openSearch();
  await car.holdSpeed(20);
  await car.holdSpeed(null, 30_000);
  expect(queryInput()).toBeNull();
});

test('a stop unlocks the input without opening the keyboard', async () => {
  const car = await openSearch();
  await car.holdSpeed(20);
  await car.holdSpeed(0, 4000);
  expect(queryInput()!.props.autoFocus).toBe(false);
});

test('voice search starts navigation with two taps while moving', async () => {
  const car = await renderCarApp();
  await car.holdSpeed(20);
  await press('button', 'Search by voice');
  await car.applyChange(() => car.services.speechRecognition.sayText('Lindau'));
  await press('button', /^Lindau/);
  await car.emitFirstFix();
  expect(listRemainingStops()).toEqual(['Lindau']);
});

test('leaving the search turns the microphone off', async () => {
  const { speechRecognition } = (await renderCarApp()).services;
  await press('button', 'Search by voice');
  expect(speechRecognition.isListening()).toBe(true);
  await press('button', 'Back');
  expect(speechRecognition.isListening()).toBe(false);
});

test('a denied microphone is explained above the lists', async () => {
  const car = await renderCarApp();
  await press('button', 'Search by voice');
  await car.applyChange(() => {
    addRecentPlace(createSearchResult());
    car.services.speechRecognition.failRecognition('denied');
  });
  expect(screen.getByText(/needs microphone access/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Lindau/ })).toBeOnTheScreen();
});

test('without a recogniser, only the lists remain', async () => {
  const speechRecognition = createSimulatedSpeechRecognition(false);
  const car = await openSearch({ services: { speechRecognition } });
  await car.applyChange(() => addRecentPlace(createSearchResult()));
  await car.holdSpeed(20);
  expect(screen.queryByRole('button', { name: 'Search by voice' })).toBeNull();
  expect(screen.getByRole('button', { name: /^Lindau/ })).toBeOnTheScreen();
});
