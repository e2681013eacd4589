import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge, Card, IconButton, Text } from '@/components/ui';

/** What the card and the options sheet can do with a favourite place or route. */
export interface FavouriteActions {
  name: string;
  open(): void;
  navigate(): void;
  rename(name: string): void;
  setDeleted(isDeleted: boolean): void;
  changeAddress?(): void;
}

export interface FavouriteItemProps<Item> {
  item: Item;
  /** True when the server rejected the last change. */
  isFailed: boolean;
  onShowOptions: (actions: FavouriteActions) => void;
}

interface FavouriteCardProps extends Omit<FavouriteItemProps<unknown>, 'item'> {
  actions: FavouriteActions;
  leading: ReactNode;
  subtitle?: string | null;
  figure?: ReactNode;
  /** The bottom line: distance, status and badges. */
  children?: ReactNode;
}

export function FavouriteCard({
  actions,
  isFailed,
  onShowOptions,
  leading,
  subtitle,
  figure,
  children,
}: FavouriteCardProps): ReactNode {
  const { t } = useTranslation('favourites');
  const { name } = actions;
  return (
    <Card testID="favourite-card">
      <Pressable
        role="button"
        className="gap-2 p-3 active:opacity-60"
        onPress={() => actions.open()}
        onLongPress={() => onShowOptions(actions)}
      >
        <View className="min-h-12 flex-row items-center gap-3">
          {leading}
          <View className="flex-1">
            <Text variant="headline" numberOfLines={2}>
              {name}
            </Text>
            {subtitle ? (
              <Text variant="footnote" color="secondary" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {figure}
        </View>
        <View className="min-h-7 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1 pr-20">
          {children}
          {isFailed && <Badge label={t('notSynced')} icon={CloudAlert} color="error" />}
        </View>
      </Pressable>
      <View className="absolute bottom-1 right-1 flex-row">
        <IconButton
          icon={Navigation}
          color="tint"
          label={t('navigateTo', { name })}
          onPress={() => actions.navigate()}
        />
        <IconButton
          icon={Ellipsis}
          color="secondary"
          label={t('options', { name })}
          onPress={() => onShowOptions(actions)}
        />
      </View>
    </Card>
  );
}
