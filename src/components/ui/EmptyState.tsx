import type { LucideIcon } from 'lucide-react-native';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme';

import { Button } from './Button';
import { IconTile } from './Icon';
import { LargeTargetsContext } from './LargeTargets';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  color?: ColorName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, color, title, message, action }: EmptyStateProps): ReactNode {
  const isLarge = use(LargeTargetsContext);
  return (
    <View className={`grow items-center justify-center gap-4 px-6 ${isLarge ? '' : 'py-8'}`}>
      <IconTile icon={icon} color={color} size={64} />
      <View className={`gap-1.5 ${isLarge ? 'max-w-2xl' : 'max-w-sm'}`}>
        <Text role="heading" variant={isLarge ? 'title1' : 'title3'} className="text-center">
          {title}
        </Text>
        {message ? (
          <Text variant={isLarge ? 'body' : 'footnote'} color="secondary" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button label={action.label} className="min-w-40" onPress={() => action.onPress()} />
      )}
    </View>
  );
}
