import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';

function RailDots({ isVisible }: { isVisible: boolean }): ReactNode {
  return (
    <View className={`flex-1 justify-around ${isVisible ? 'opacity-50' : 'opacity-0'}`}>
      <View className="h-[3px] w-[3px] rounded-full bg-secondary" />
      <View className="h-[3px] w-[3px] rounded-full bg-secondary" />
    </View>
  );
}

/** One stop's part of the dotted rail: a ring at the start, a number on the way, a pin at the end. */
export function StopMarker({ index, stopCount }: { index: number; stopCount: number }): ReactNode {
  const isFirst = index === 0;
  const isLast = index === stopCount - 1;
  return (
    <View aria-hidden className="w-11 items-center self-stretch">
      <RailDots isVisible={!isFirst} />
      <View className="h-7 w-7 items-center justify-center">
        {isFirst && <View className="h-4 w-4 rounded-full border-[3.5px] border-route" />}
        {isLast && <Icon icon={MapPin} color="tint" />}
        {!isFirst && !isLast && (
          <View className="h-5 w-5 items-center justify-center rounded-full bg-text">
            <Text variant="caption" weight="bold" color="card" allowFontScaling={false}>
              {index}
            </Text>
          </View>
        )}
      </View>
      <RailDots isVisible={!isLast} />
    </View>
  );
}
