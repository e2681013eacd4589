export type RecognitionFailure = 'noSpeech' | 'denied' | 'offline' | 'failed';

export type RecognitionResult = { text: string } | { failure: RecognitionFailure };

export interface RecognitionOptions {
  /** A BCP 47 tag. */
  locale: string;
  /** Aborting it turns the microphone off. */
  signal: AbortSignal;
  onPartialText: (text: string) => void;
}

export interface SpeechRecognitionService {
  /** False without a recogniser, or when the permission is denied and cannot be requested. */
  isAvailable(): Promise<boolean>;
  /** Requests the permission if necessary, and listens for one utterance. */
  recognizeSpeech(options: RecognitionOptions): Promise<RecognitionResult>;
}
