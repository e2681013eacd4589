import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { createSerialQueue } from '@/utils/serialQueue';

import type { SpeechService } from './speech';

const enqueue = createSerialQueue();
const pendingUtterances = new Set<symbol>();

/**
 * expo-speech leaves the iOS audio session in its default category, which both the lock screen
 * and the silent switch mute. The mode is set each time, since voice search changes it too.
 */
async function activateAudioSession(): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  await setIsAudioActiveAsync(true);
}

/** Other apps' audio stays ducked for as long as the session is active. */
export async function releaseAudioSession(): Promise<void> {
  if (pendingUtterances.size === 0) await setIsAudioActiveAsync(false);
}

/** Activation fails during a phone call, for example; guidance continues on the screen. */
function logAudioError(error: unknown): void {
  console.warn('Spoken guidance failed:', error);
}

export const deviceSpeech: SpeechService = {
  speak(text, locale) {
    const utterance = Symbol();
    const finishUtterance = (): void => {
      pendingUtterances.delete(utterance);
      enqueue(releaseAudioSession).catch(logAudioError);
    };
    enqueue(async () => {
      await activateAudioSession().catch(logAudioError);
      pendingUtterances.add(utterance);
      Speech.speak(text, {
        language: locale,
        useApplicationAudioSession: true,
        onDone: finishUtterance,
        onStopped: finishUtterance,
        onError: finishUtterance,
      });
    }).catch(logAudioError);
  },

  stop() {
    enqueue(async () => {
      // iOS reports no end for utterances that were still queued.
      pendingUtterances.clear();
      await Speech.stop();
    }).catch(logAudioError);
  },
};
