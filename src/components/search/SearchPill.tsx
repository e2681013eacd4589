import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { floatingShadow } from '@/theme';

export function SearchPill(): ReactNode {
  const { t } = useTranslation('search');
  return (
    <Pressable
      role="button"
      aria-label={t('title')}
      className="mx-3.5 min-h-[52px] max-w-lg flex-row items-center gap-3 rounded-full bg-card px-4 active:opacity-80"
      style={floatingShadow}
      onPress={() => router.push('/search')}
    >
      <Icon icon={Search} color="tint" />
      <Text color="secondary" numberOfLines={1} className="flex-1">
        {t('pill')}
      </Text>
    </Pressable>
  );
}
