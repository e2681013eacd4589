import type {
  RecognitionFailure,
  RecognitionResult,
  SpeechRecognitionService,
} from '@/services/speechRecognition';

export interface SimulatedSpeechRecognition extends SpeechRecognitionService {
  /** Ends the running recognition with `text`. */
  sayText(text: string): void;
  failRecognition(failure: RecognitionFailure): void;
  isListening(): boolean;
}

/** A recogniser under program control, for the browser preview and for tests. */
export function createSimulatedSpeechRecognition(isAvailable = true): SimulatedSpeechRecognition {
  let resolveSession: ((result: RecognitionResult) => void) | null = null;

  function finishSession(result: RecognitionResult): void {
    resolveSession?.(result);
    resolveSession = null;
  }

  return {
    isAvailable: async () => isAvailable,
    recognizeSpeech: ({ signal }) =>
      new Promise((resolve) => {
        resolveSession = resolve;
        signal.addEventListener('abort', () => {
          if (resolveSession === resolve) finishSession({ failure: 'noSpeech' });
        });
      }),
    sayText: (text) => finishSession({ text }),
    failRecognition: (failure) => finishSession({ failure }),
    isListening: () => resolveSession !== null,
  };
}
