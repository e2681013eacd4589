import { useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';

import { useBasemapAttribution } from '@/api/basemap';
import { Text } from '@/components/ui';
import { useTheme } from '@/theme';
import type { MapArea } from '@/utils/mapArea';

/** The basemap provider's logo or name, and the copyright for `area`. */
export function MapAttribution({ area }: { area: MapArea | null }): ReactNode {
  const { data } = useBasemapAttribution(useTheme().scheme, area);
  // Cached tiles stay visible when a later request fails, and so must their credits.
  const [attribution, setAttribution] = useState(data);
  if (data && data !== attribution) setAttribution(data);
  if (!attribution) return null;

  const { provider, logoUrl, copyright } = attribution;
  return (
    <View className="items-start gap-0.5">
      {logoUrl ? (
        <Image
          source={{ uri: logoUrl }}
          alt={provider ?? ''}
          resizeMode="contain"
          style={{ width: 98, height: 18 }}
        />
      ) : null}
      <View className="flex-row flex-wrap items-center gap-x-1.5 rounded bg-card/80 px-1.5">
        {provider && !logoUrl ? (
          <Text variant="caption" weight="medium" allowFontScaling={false}>
            {provider}
          </Text>
        ) : null}
        <Text
          variant="caption"
          allowFontScaling={false}
          className="shrink"
          style={{ fontSize: 10 }}
        >
          {copyright}
        </Text>
      </View>
    </View>
  );
}
