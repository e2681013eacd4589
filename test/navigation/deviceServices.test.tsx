import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Location from 'expo-location';
import * as Speech from 'expo-speech';
import * as TaskManager from 'expo-task-manager';

import { deviceSpeech } from '@/services/deviceSpeech';
import { deviceTracking } from '@/services/deviceTracking';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  startLocationUpdatesAsync: jest.fn(async () => {}),
  stopLocationUpdatesAsync: jest.fn(async () => {}),
  watchPositionAsync: async () => ({ remove: () => {} }),
  hasStartedLocationUpdatesAsync: async () => true,
}));

const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.calls[0]!;
const coords = { latitude: 47.66, longitude: 9.17, accuracy: 5, speed: 12, heading: -1 };
const taskBody = { data: { locations: [{ coords, timestamp: 1000 }] }, error: null } as never;
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(() => jest.clearAllMocks());

test('the background task delivers positions without any screen', async () => {
  const onPosition = jest.fn();
  await deviceTracking.start(onPosition, { title: 'Title', body: 'Body' });
  await runTask(taskBody);
  await deviceTracking.stop();
  expect(onPosition).toHaveBeenCalledWith(
    expect.objectContaining({ lat: 47.66, headingDeg: null }),
  );
});

test('a task that outlived its session stops itself', async () => {
  await runTask(taskBody);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});

test('speech holds a background playback session until the last utterance ends', async () => {
  deviceSpeech.speak('First', 'en-GB');
  deviceSpeech.speak('Second', 'en-GB');
  await flushPromises();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: true }),
  );

  const [first, second] = jest
    .mocked(Speech.speak)
    .mock.calls.map(([, options]) => options!.onDone as () => void);
  first!();
  await flushPromises();
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(true);
  second!();
  await flushPromises();
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});
