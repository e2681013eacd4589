import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconTile, Screen, Text } from '@/components/ui';

const topics = [
  { name: 'location', icon: MapPin },
  { name: 'device', icon: Smartphone },
  { name: 'account', icon: UserRound },
  { name: 'map', icon: MapIcon },
  { name: 'feedback', icon: MessageSquareText },
] as const;

export default function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('privacy.title')}>
      <Text color="secondary">{t('privacy.intro')}</Text>
      <View className="gap-3">
        {topics.map(({ name, icon }) => (
          <Card key={name} className="gap-2 p-4">
            <View className="flex-row items-center gap-3">
              <IconTile icon={icon} size={32} />
              <Text role="heading" variant="headline" className="flex-1">
                {t(`privacy.${name}.title`)}
              </Text>
            </View>
            <Text variant="footnote" color="secondary">
              {t(`privacy.${name}.text`)}
            </Text>
          </Card>
        ))}
      </View>
    </Screen>
  );
}
