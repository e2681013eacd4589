import Mic from 'lucide-react-native/icons/mic';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/services';
import type { RecognitionResult } from '@/services/speechRecognition';

interface VoiceInputProps {
  onResult: (result: RecognitionResult) => void;
  onCancel: () => void;
}

/** Listens for one utterance. The microphone is on only while this is mounted. */
export function VoiceInput({ onResult, onCancel }: VoiceInputProps): ReactNode {
  const { t } = useTranslation(['car', 'common']);
  const { speech, speechRecognition } = useServices();
  const { locale } = useFormatters();
  const [partialText, setPartialText] = useState('');
  const reportResult = useEffectEvent(onResult);

  useEffect(() => {
    const session = new AbortController();
    const { signal } = session;
    // The recogniser would transcribe a guidance prompt.
    speech.stop();
    void speechRecognition
      .recognizeSpeech({ locale, signal, onPartialText: setPartialText })
      .catch((): RecognitionResult => ({ failure: 'failed' }))
      .then((result) => {
        if (!signal.aborted) reportResult(result);
      });
    return () => session.abort();
  }, [locale, speech, speechRecognition]);

  return (
    <EmptyState
      icon={Mic}
      title={partialText || t('voice.listening')}
      message={t('voice.hint')}
      action={{ label: t('common:actions.cancel'), onPress: onCancel }}
    />
  );
}
