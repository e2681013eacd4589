import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { AppTabBar } from '@/components/app/AppTabBar';
import { TabScreenContext } from '@/components/ui';

export default function TabsLayout(): ReactNode {
  return (
    <TabScreenContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <AppTabBar {...props} />} />
    </TabScreenContext>
  );
}
