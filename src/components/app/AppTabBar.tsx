import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/ui';

/** In display order. `routeName` is the file's name in app/(tabs)/. */
const tabDefinitions = [
  { routeName: 'index', labelKey: 'tabs.map', icon: MapIcon },
  { routeName: 'nearby', labelKey: 'tabs.nearby', icon: MapPin },
  { routeName: 'route', labelKey: 'tabs.route', icon: Route },
  { routeName: 'favourites', labelKey: 'tabs.favourites', icon: Star },
  { routeName: 'more', labelKey: 'tabs.more', icon: Ellipsis },
] as const;

export function AppTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const tabs = tabDefinitions
    .filter(({ routeName }) => state.routeNames.includes(routeName))
    .map(({ routeName, labelKey, icon }) => ({
      label: t(labelKey),
      icon,
      selected: state.routes[state.index]?.name === routeName,
      onPress: () => navigation.navigate(routeName),
    }));
  return <TabBar tabs={tabs} />;
}
