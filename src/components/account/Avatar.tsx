import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';

function getInitials(name: string): string {
  const words = name.split(/[\s._-]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size }: { name: string; size: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-tint"
      style={{ width: size, height: size }}
    >
      <Text variant={size > 60 ? 'title1' : 'title3'} color="onTint" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
