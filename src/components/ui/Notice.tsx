import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, useTheme, type ColorName } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  icon?: LucideIcon;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
}

/** An inline hint or warning. The action moves below a message that it would squeeze. */
export function Notice({ message, icon = Info, color = 'tint', action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      className="min-h-11 flex-row flex-wrap items-center gap-x-2.5 rounded-button pl-3 pr-1"
      style={{ backgroundColor: applyOpacity(colors[color], 0.1) }}
    >
      <Icon icon={icon} color={color} size={20} />
      <Text variant="footnote" className="min-w-36 flex-1 py-2.5 pr-2">
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="plain"
          size="small"
          className="ml-auto"
          onPress={() => action.onPress()}
        />
      )}
    </View>
  );
}
