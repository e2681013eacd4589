import type { SpeechService } from '@/services/speech';

/** Everything spoken since the page loaded, for the console and for end-to-end tests. */
export const spokenTexts: string[] = [];

export const previewSpeech: SpeechService = {
  speak(text, locale) {
    spokenTexts.push(text);
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: locale }));
  },
  stop: () => speechSynthesis.cancel(),
};
