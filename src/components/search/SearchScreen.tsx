import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_QUERY_LENGTH, usePlaceSearch } from '@/api/search';
import { useHomeCenter } from '@/components/places/useHomeCenter';
import { goBack, IconButton, TextField } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useCoarsePosition } from '@/hooks/useLocation';

import { CurrentPositionRow } from './CurrentPositionRow';
import type { PlacePicker } from './pickPlace';
import { SearchResults } from './SearchResults';
import { StoredPlaces } from './StoredPlaces';
import { useSearchActions } from './useSearchActions';

const DEBOUNCE_MS = 150;

export function SearchScreen({ picker }: { picker: PlacePicker | null }): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const insets = useSafeAreaInsets();
  const inputRef = useRef<TextInput>(null);
  const position = useCoarsePosition(50);
  const actions = useSearchActions(picker);
  const [input, setInput] = useState('');
  const text = input.trim();
  const debouncedText = useDebouncedValue(text, DEBOUNCE_MS);
  const query = usePlaceSearch(text && debouncedText, useHomeCenter().center);
  const isCurrent = text === debouncedText && !query.isPlaceholderData;

  function clearInput(): void {
    setInput('');
    inputRef.current?.focus();
  }

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className="flex-row items-center gap-1 py-2 pl-1 pr-4">
        <IconButton
          icon={ChevronLeft}
          label={t('common:actions.back')}
          onPress={goBack}
          size={48}
        />
        <TextField
          ref={inputRef}
          autoFocus
          hideLabel
          role="searchbox"
          label={t('title')}
          icon={Search}
          placeholder={picker?.title ?? t('placeholder')}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={input}
          onChangeText={setInput}
          className="flex-1"
          trailing={
            input !== '' && (
              <IconButton
                icon={X}
                label={t('empty.action')}
                color="secondary"
                className="-mr-3"
                onPress={clearInput}
              />
            )
          }
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerClassName="grow"
        >
          <View className="grow gap-5 px-4 pt-3" style={{ paddingBottom: insets.bottom + 16 }}>
            {picker && !text && (
              <CurrentPositionRow position={position} onPress={actions.selectCurrentPosition} />
            )}
            <StoredPlaces
              text={text}
              showsRecents={!text || query.isError}
              position={position}
              actions={actions}
            />
            {text !== '' && (
              <SearchResults
                text={text}
                query={query}
                isCurrent={isCurrent}
                position={position}
                onSelect={actions.selectResult}
                onClear={clearInput}
              />
            )}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
