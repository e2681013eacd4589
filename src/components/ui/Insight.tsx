import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon, IconTile } from './Icon';
import { Text } from './Text';

interface InsightProps {
  icon: LucideIcon;
  color: ColorName;
  message: string;
  /** The explanation, which a press reveals. */
  children: ReactNode;
}

/** An answer in one sentence. */
export function Insight({ icon, color, message, children }: InsightProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        className="min-h-[52px] flex-row items-center gap-3 px-3 py-2.5 active:opacity-60"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <IconTile icon={icon} color={color} size={32} />
        <Text variant="footnote" weight="semibold" className="flex-1">
          {message}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondary" size={20} />
      </Pressable>
      {isExpanded && <View className="gap-3 px-4 pb-3">{children}</View>}
    </View>
  );
}
