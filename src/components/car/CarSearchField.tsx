import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { MAX_QUERY_LENGTH } from '@/api/search';
import { Icon } from '@/components/ui';
import { useIsVehicleStopped } from '@/store/carStore';
import { fontFamilies, textVariants, useTheme } from '@/theme';

import { CarText, MAX_CAR_FONT_SCALE } from './CarText';
import { useCarMetrics } from './useCarMetrics';

interface CarSearchFieldProps {
  text: string;
  placeholder: string;
  /** Applies to the first render only, so a later stop never opens the keyboard. */
  autoFocus: boolean;
  onChangeText: (text: string) => void;
}

/** A text input while the vehicle stands, and plain text while it moves. */
export function CarSearchField({
  text,
  placeholder,
  autoFocus,
  onChangeText,
}: CarSearchFieldProps): ReactNode {
  const { t } = useTranslation(['car', 'search']);
  const { colors } = useTheme();
  const { isLandscape } = useCarMetrics();
  const isStopped = useIsVehicleStopped();
  const [shouldFocus, setShouldFocus] = useState(autoFocus);
  if (shouldFocus && !isStopped) setShouldFocus(false);

  return (
    <View className="min-h-[72px] flex-1 flex-row items-center gap-3 rounded-[36px] bg-card px-5">
      <Icon icon={isStopped ? Search : KeyboardOff} color="secondary" size={28} />
      {isStopped ? (
        <TextInput
          role="searchbox"
          aria-label={t('search:title')}
          autoFocus={shouldFocus}
          autoCorrect={false}
          autoComplete="off"
          disableFullscreenUI
          enterKeyHint="search"
          keyboardAppearance="dark"
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={MAX_CAR_FONT_SCALE}
          placeholder={placeholder}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.tint}
          selectTextOnFocus
          value={text}
          onChangeText={onChangeText}
          className="h-[72px] min-w-0 flex-1"
          style={{
            color: colors.text,
            fontFamily: fontFamilies.medium,
            fontSize: textVariants.title3.fontSize,
            outlineWidth: 0,
            outlineStyle: 'solid',
          }}
        />
      ) : (
        <View role="status" className="flex-1">
          {text ? (
            <CarText variant="title3" numberOfLines={1}>
              {text}
            </CarText>
          ) : null}
          {(isLandscape || !text) && (
            <CarText variant={isLandscape && !text ? 'body' : 'footnote'} color="secondary">
              {t('keyboardLocked')}
            </CarText>
          )}
        </View>
      )}
    </View>
  );
}
