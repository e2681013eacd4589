export interface SpeechService {
  /** Queues `text` for the voice of the BCP 47 tag `locale`. It is audible on a locked phone. */
  speak(text: string, locale: string): void;
  /** Ends the current utterance and drops the queued ones. */
  stop(): void;
}
