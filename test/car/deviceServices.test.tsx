import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { deviceSpeechRecognition } from '@/services/deviceSpeechRecognition';
import { createHolderConnection } from '@/services/holderConnection';
import type { Position } from '@/services/location';
import { useLocationStore } from '@/store/locationStore';

import { createFix } from '../guidance/fixtures';

jest.mock('@/services/deviceSpeech', () => ({ releaseAudioSession: async () => {} }));
jest.mock('expo-speech-recognition', () => {
  const listeners = new Map();
  return {
    ExpoSpeechRecognitionModule: {
      addListener(name, listener) {
        listeners.set(name, listener);
        return { remove: () => listeners.delete(name) };
      },
      emit: (name, event) => listeners.get(name)?.(event),
      start: jest.fn(),
      abort: jest.fn(),
      isRecognitionAvailable: jest.fn(),
      getPermissionsAsync: jest.fn(),
      requestPermissionsAsync: jest.fn(),
    },
  };
});

describe('the holder connection', () => {
  function connectHolder() {
    const holder = createHolderConnection();
    const listener = { onConnectionChange: jest.fn(), onSpeed: jest.fn() };
    holder.subscribe(listener);
    holder.connect();
    return { holder, onSpeed: listener.onSpeed };
  }
  const setPosition = (northM: number, timestamp: number, overrides: Partial<Position>) =>
    useLocationStore.setState({
      position: { ...createFix([0, northM], 0), timestamp, ...overrides },
    });

  test('reports the speed of each position', () => {
    const { onSpeed } = connectHolder();
    setPosition(0, 0, { speedMps: 13 });
    expect(onSpeed).toHaveBeenLastCalledWith(13);
  });

  test('reports the zero speed of a coarse fix as unknown', () => {
    const { onSpeed } = connectHolder();
    setPosition(0, 0, { speedMps: 0, accuracyM: 400 });
    expect(onSpeed.mock.calls).toEqual([[null], [null]]);
  });

  test('derives a missing speed from two positions', () => {
    const { onSpeed } = connectHolder();
    setPosition(0, 0, { speedMps: null });
    setPosition(40, 2000, { speedMps: null });
    expect(onSpeed.mock.calls.slice(1)).toEqual([[null], [expect.closeTo(20, 0)]]);
  });

  test('reports no speed after disconnection', () => {
    const { holder, onSpeed } = connectHolder();
    holder.disconnect();
    setPosition(0, 0, { speedMps: 13 });
    expect(onSpeed).not.toHaveBeenCalledWith(13);
  });
});

describe('speech recognition', () => {
  const recognizer = ExpoSpeechRecognitionModule as any;

  function recognizeSpeech(events: [string, object?][], session = new AbortController()) {
    recognizer.start.mockImplementation(() =>
      events.forEach(([name, event]) =>
        name === 'abort' ? session.abort() : recognizer.emit(name, event),
      ),
    );
    const options = { locale: 'de-DE', signal: session.signal, onPartialText: jest.fn() };
    return deviceSpeechRecognition.recognizeSpeech(options);
  }

  beforeEach(() => {
    jest.clearAllMocks();
    recognizer.requestPermissionsAsync.mockResolvedValue({ granted: true });
  });

  test('resolves to the last transcript', async () => {
    const result = await recognizeSpeech([
      ['result', { results: [{ transcript: 'Lin' }] }],
      ['result', { results: [{ transcript: 'Lindau ' }] }],
      ['end'],
    ]);
    expect(result).toEqual({ text: 'Lindau' });
  });

  test.each([
    ['no-speech', 'noSpeech'],
    ['network', 'offline'],
    ['busy', 'failed'],
  ])('maps the error %s to %s', async (error, failure) => {
    expect(await recognizeSpeech([['error', { error }], ['end']])).toEqual({ failure });
  });

  test('turns the microphone off when aborted', async () => {
    await recognizeSpeech([['abort'], ['end']]);
    expect(recognizer.abort).toHaveBeenCalledTimes(1);
  });

  test('does not start without the permission', async () => {
    recognizer.requestPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await recognizeSpeech([])).toEqual({ failure: 'denied' });
    expect(recognizer.start).not.toHaveBeenCalled();
  });

  test.each([
    [true, { granted: false, canAskAgain: true }, true],
    [true, { granted: false, canAskAgain: false }, false],
    [false, { granted: true, canAskAgain: true }, false],
  ])('with recogniser %s and permission %j, isAvailable is %s', async (exists, state, expected) => {
    recognizer.isRecognitionAvailable.mockReturnValue(exists);
    recognizer.getPermissionsAsync.mockResolvedValue(state);
    expect(await deviceSpeechRecognition.isAvailable()).toBe(expected);
  });
});
