import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { pickPlace } from '@/components/search/pickPlace';
import { IconButton, showUndoToast, Text } from '@/components/ui';
import { CURRENT_POSITION, removeStop, setStop, type DraftStop } from '@/store/routeDraftStore';

interface StopFieldProps {
  stop: DraftStop;
  /** "Start", "Stop 1" or "Destination". */
  roleName: string;
  prompt: string;
  height: number;
  isRemovable: boolean;
  /** Shown beside "My location". */
  currentAddress: string | undefined;
}

export function StopField({
  stop: { key, place },
  roleName,
  prompt,
  height,
  isRemovable,
  currentAddress,
}: StopFieldProps): ReactNode {
  const { t } = useTranslation(['routing', 'search']);
  const isCurrent = place === CURRENT_POSITION;
  const name = isCurrent ? t('search:currentPosition') : (place?.label ?? prompt);

  function choosePlace(): void {
    pickPlace({
      title: prompt,
      onPick: (pickedPlace) => setStop(key, pickedPlace),
      onPickCurrentPosition: () => setStop(key, CURRENT_POSITION),
    });
  }

  return (
    <View className="flex-1 py-1" style={{ height }}>
      <View className="flex-1 flex-row items-center rounded-input border border-separator/60 bg-field">
        <Pressable
          role="button"
          aria-label={`${roleName}: ${name}`}
          className={`flex-1 justify-center self-stretch pl-3 active:opacity-60 ${isRemovable ? 'pr-0' : 'pr-3'}`}
          onPress={choosePlace}
        >
          <Text
            numberOfLines={1}
            color={place ? 'text' : 'secondary'}
            weight={place ? 'medium' : 'regular'}
          >
            {name}
          </Text>
          {isCurrent && currentAddress ? (
            <Text variant="caption" color="secondary" numberOfLines={1} className="-mt-0.5">
              {currentAddress}
            </Text>
          ) : null}
        </Pressable>
        {isRemovable && (
          <IconButton
            icon={X}
            label={t('stops.remove', { name })}
            color="secondary"
            onPress={() => showUndoToast(t('stops.removed'), removeStop(key))}
          />
        )}
      </View>
    </View>
  );
}
