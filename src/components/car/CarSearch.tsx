import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { MAX_QUERY_LENGTH } from '@/api/search';
import { openCarHome, useCarActions } from '@/car/useCarActions';
import { useIsVoiceAvailable } from '@/car/useIsVoiceAvailable';
import type { NamedAddress } from '@/components/favourites/namedAddresses';
import { createResultTarget } from '@/components/search/resultTarget';
import { Icon, IconButton } from '@/components/ui';
import type { SearchResult } from '@/services/routing';
import type { RecognitionFailure, RecognitionResult } from '@/services/speechRecognition';
import { setFavourite, type FavouriteTarget } from '@/store/favouritesStore';
import { addRecentPlace } from '@/store/recentsStore';

import { CarBackButton, CarScreen } from './CarScreen';
import { CarSearchField } from './CarSearchField';
import { ResultList, SuggestionList } from './CarSearchLists';
import { CarText } from './CarText';
import { useCarMetrics } from './useCarMetrics';
import { VoiceInput } from './VoiceInput';

function VoiceFailure({ failure }: { failure: RecognitionFailure }): ReactNode {
  const { t } = useTranslation('car');
  return (
    <View role="alert" className="flex-row items-center gap-3 rounded-card bg-priceMid/10 p-4">
      <Icon icon={MicOff} color="priceMid" size={28} />
      <CarText weight="medium" className="flex-1">
        {t(`voice.failures.${failure}`)}
      </CarText>
    </View>
  );
}

interface CarSearchProps {
  startsWithVoice: boolean;
  /** With it, the chosen place is saved as that address instead of being navigated to. */
  addressToSave?: NamedAddress;
}

export function CarSearch({ startsWithVoice, addressToSave }: CarSearchProps): ReactNode {
  const { t } = useTranslation(['car', 'search']);
  const { gap } = useCarMetrics();
  const { navigateTo } = useCarActions();
  const isVoiceAvailable = useIsVoiceAvailable();
  const [input, setInput] = useState('');
  const [voiceState, setVoiceState] = useState<'idle' | 'listening' | RecognitionFailure>(
    startsWithVoice ? 'listening' : 'idle',
  );
  const text = input.trim();
  const addressName = addressToSave && t(`addresses.${addressToSave.target.targetId}`);

  function changeInput(nextInput: string): void {
    setInput(nextInput.slice(0, MAX_QUERY_LENGTH));
    setVoiceState('idle');
  }

  function startListening(): void {
    Keyboard.dismiss();
    setInput('');
    setVoiceState('listening');
  }

  function handleVoiceResult(result: RecognitionResult): void {
    if ('text' in result) changeInput(result.text);
    else setVoiceState(result.failure);
  }

  function selectPlace(place: FavouriteTarget, address = place.address ?? place.label): void {
    Keyboard.dismiss();
    if (!addressToSave || !addressName) return navigateTo(place);
    setFavourite({ ...place, ...addressToSave.target, label: addressName, address }, true);
    openCarHome();
  }

  function selectResult(result: SearchResult): void {
    addRecentPlace(result);
    selectPlace(createResultTarget(result), result.label);
  }

  const header = (
    <View className="flex-row items-center" style={{ gap }}>
      <CarBackButton />
      <CarSearchField
        text={input}
        placeholder={addressName ?? t('search:pill')}
        autoFocus={!startsWithVoice}
        onChangeText={changeInput}
      />
      {isVoiceAvailable && voiceState !== 'listening' && (
        <IconButton
          icon={Mic}
          label={t('voice.start')}
          variant="primary"
          onPress={startListening}
        />
      )}
    </View>
  );

  if (voiceState === 'listening') {
    return (
      <CarScreen header={header}>
        <VoiceInput onResult={handleVoiceResult} onCancel={() => setVoiceState('idle')} />
      </CarScreen>
    );
  }
  return (
    <CarScreen header={header}>
      {voiceState !== 'idle' && <VoiceFailure failure={voiceState} />}
      {addressName && (
        <CarText color="secondary" className="px-2">
          {t('addresses.choose', { name: addressName })}
        </CarText>
      )}
      {text ? (
        <ResultList text={text} onSelectResult={selectResult} onClear={() => setInput('')} />
      ) : (
        <SuggestionList onSelectResult={selectResult} onSelectFavourite={selectPlace} />
      )}
    </CarScreen>
  );
}
