import Mic from 'lucide-react-native/icons/mic';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { Button, Icon } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/services';
import type { RecognitionResult } from '@/services/speechRecognition';

import { CarText } from './CarText';

const pulse = {
  animationName: { from: { transform: [{ scale: 0.9 }] }, to: { transform: [{ scale: 1.05 }] } },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

function ListeningIndicator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={isMotionReduced ? undefined : pulse}>
      <View className="rounded-full bg-tint/20 p-3">
        <View className="rounded-full bg-tint p-4">
          <Icon icon={Mic} color="onTint" size={36} />
        </View>
      </View>
    </Animated.View>
  );
}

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
    <View className="grow items-center justify-center gap-4 px-6">
      <ListeningIndicator />
      <View role="status" className="gap-1">
        <CarText variant="title1" numberOfLines={2} className="text-center">
          {partialText || t('voice.listening')}
        </CarText>
        <CarText color="secondary" className="text-center">
          {t('voice.hint')}
        </CarText>
      </View>
      <Button
        label={t('common:actions.cancel')}
        variant="neutral"
        className="min-w-40"
        onPress={onCancel}
      />
    </View>
  );
}
