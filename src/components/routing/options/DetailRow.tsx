import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { ColorName } from '@/theme';

/** A titled part of the expanded option card. */
export function DetailSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View role="group" aria-label={title} className="mx-4 gap-2 border-t border-separator/70 py-3">
      <Text role="heading" variant="footnote" weight="semibold" color="secondary">
        {title}
      </Text>
      {children}
    </View>
  );
}

interface DetailRowProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  note?: string;
  value: string;
  /** For a value that is a remark rather than a figure. */
  isValueMuted?: boolean;
}

export function DetailRow({
  icon,
  iconColor = 'secondary',
  title,
  note,
  value,
  isValueMuted,
}: DetailRowProps): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      <Icon icon={icon} color={iconColor} size={19} />
      <View className="flex-1">
        <View className="flex-row justify-between gap-3">
          <Text variant="footnote" weight="medium" className="shrink">
            {title}
          </Text>
          <Text
            variant="footnote"
            weight={isValueMuted ? 'regular' : 'semibold'}
            color={isValueMuted ? 'secondary' : 'text'}
            tabular
          >
            {value}
          </Text>
        </View>
        {note ? (
          <Text variant="caption" color="secondary">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
