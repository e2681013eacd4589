import type { LucideIcon } from 'lucide-react-native';
import { createContext, use, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { floatingShadow } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon } from './Icon';
import { Text } from './Text';

const TAB_BAR_HEIGHT = 60;
const TAB_BAR_MARGIN = 14;

/** True for the screens that the tab bar floats over. */
export const TabScreenContext = createContext(false);

/** The height at the bottom of the window that the tab bar covers. */
export function useTabBarClearance(): number {
  return Math.max(useSafeAreaInsets().bottom, TAB_BAR_MARGIN) + TAB_BAR_HEIGHT;
}

/** The bottom padding that keeps content clear of the tab bar, or else of the home indicator. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  const tabBarClearance = useTabBarClearance();
  return use(TabScreenContext) ? tabBarClearance : insets.bottom;
}

interface Tab {
  label: string;
  icon: LucideIcon;
  selected: boolean;
  onPress: () => void;
}

export function TabBar({ tabs }: { tabs: Tab[] }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      className="absolute flex-row rounded-full bg-card p-1"
      style={{
        ...floatingShadow,
        height: TAB_BAR_HEIGHT,
        bottom: useTabBarClearance() - TAB_BAR_HEIGHT,
        left: insets.left + TAB_BAR_MARGIN,
        right: insets.right + TAB_BAR_MARGIN,
      }}
    >
      {tabs.map(({ label, icon, selected, onPress }) => (
        <Pressable
          key={label}
          role="tab"
          aria-label={label}
          aria-selected={selected}
          className={`flex-1 items-center justify-center gap-0.5 rounded-full active:opacity-60 ${selected ? 'bg-tint/10' : 'bg-transparent'}`}
          onPress={() => {
            playSelectionHaptic();
            onPress();
          }}
        >
          <Icon icon={icon} color={selected ? 'tint' : 'secondary'} />
          <Text
            variant="caption"
            weight={selected ? 'semibold' : 'medium'}
            color={selected ? 'tint' : 'secondary'}
            numberOfLines={1}
            allowFontScaling={false}
            style={{ fontSize: 10.5, lineHeight: 13, letterSpacing: -0.15 }}
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
