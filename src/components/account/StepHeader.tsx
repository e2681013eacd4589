import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile, Text } from '@/components/ui';

interface StepHeaderProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function StepHeader({ icon, title, message }: StepHeaderProps): ReactNode {
  return (
    <View className="gap-2 pt-2">
      <IconTile icon={icon} size={56} />
      <Text role="heading" variant="title1" className="pt-2">
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </View>
  );
}
