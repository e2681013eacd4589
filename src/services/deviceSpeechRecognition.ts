import {
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';

import { createSerialQueue } from '@/utils/serialQueue';

import { releaseAudioSession } from './deviceSpeech';
import type {
  RecognitionFailure,
  RecognitionOptions,
  RecognitionResult,
  SpeechRecognitionService,
} from './speechRecognition';

const failures: Partial<Record<ExpoSpeechRecognitionErrorCode, RecognitionFailure>> = {
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  'not-allowed': 'denied',
  network: 'offline',
};

/** The module's events name no session, so one must end before the next starts. */
const enqueue = createSerialQueue();

/** Resolves on `end`, which the module also emits after an error or an abort. */
function runSession({
  locale,
  signal,
  onPartialText,
}: RecognitionOptions): Promise<RecognitionResult> {
  return new Promise((resolve) => {
    let text = '';
    let failure: RecognitionFailure = 'noSpeech';
    const abortSession = () => recognizer.abort();
    const subscriptions = [
      recognizer.addListener('result', ({ results }) => {
        text = results[0]?.transcript.trim() || text;
        onPartialText(text);
      }),
      recognizer.addListener('error', ({ error }) => {
        failure = failures[error] ?? 'failed';
      }),
      recognizer.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        signal.removeEventListener('abort', abortSession);
        resolve(text ? { text } : { failure });
      }),
    ];
    signal.addEventListener('abort', abortSession);
    recognizer.start({ lang: locale, interimResults: true, iosTaskHint: 'search' });
  });
}

export const deviceSpeechRecognition: SpeechRecognitionService = {
  async isAvailable() {
    if (!recognizer.isRecognitionAvailable()) return false;
    const { granted, canAskAgain } = await recognizer.getPermissionsAsync();
    return granted || canAskAgain;
  },

  recognizeSpeech: (options) =>
    enqueue(async (): Promise<RecognitionResult> => {
      const { granted } = await recognizer.requestPermissionsAsync();
      if (!granted) return { failure: 'denied' };
      if (options.signal.aborted) return { failure: 'noSpeech' };
      const result = await runSession(options);
      // The module leaves the iOS audio session active, which keeps other apps' audio paused.
      await releaseAudioSession().catch((error: unknown) =>
        console.warn('The audio session was not released:', error),
      );
      return result;
    }),
};
