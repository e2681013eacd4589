import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { floatingShadow, palettes, ThemeScope } from '@/theme';

/** The surface of the top banner, which is the same dark teal in both colour schemes. */
export function BannerFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <ThemeScope scheme="dark" className="shrink">
      <View
        testID="navigation-banner"
        className="shrink overflow-hidden rounded-sheet"
        style={{ ...floatingShadow, backgroundColor: palettes.light.tint }}
      >
        {children}
      </View>
    </ThemeScope>
  );
}

interface MessageBannerProps {
  title: string;
  message?: string;
  /** Without an icon, the banner shows a spinner. */
  icon?: LucideIcon;
}

/** Takes the place of the maneuver while there is none to follow. */
export function MessageBanner({ title, message, icon }: MessageBannerProps): ReactNode {
  return (
    <BannerFrame>
      <View accessible role="alert" className="min-h-[100px] flex-row items-center gap-3 px-4 py-3">
        <View aria-hidden className="w-14 items-center">
          {icon ? (
            <Icon icon={icon} size={44} />
          ) : (
            <ActivityIndicator size="large" color={palettes.dark.text} />
          )}
        </View>
        <View className="flex-1">
          <Text variant="title2">{title}</Text>
          {message ? <Text numberOfLines={2}>{message}</Text> : null}
        </View>
      </View>
    </BannerFrame>
  );
}
