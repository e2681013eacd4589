import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Section, Text } from '@/components/ui';

interface ClearableSectionProps {
  title: string;
  onClear: () => void;
  children: ReactNode;
}

export function ClearableSection({ title, onClear, children }: ClearableSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-mt-3">
      <View className="-mb-1 -mr-2 flex-row items-center pl-1">
        <Text
          role="heading"
          variant="footnote"
          weight="semibold"
          color="secondary"
          className="flex-1"
        >
          {title}
        </Text>
        <Button
          label={t('actions.clear')}
          aria-label={`${t('actions.clear')}: ${title}`}
          variant="plain"
          size="small"
          onPress={() => onClear()}
        />
      </View>
      <Section>{children}</Section>
    </View>
  );
}
