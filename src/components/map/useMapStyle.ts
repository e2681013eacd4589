import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useQuery } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { useMemo } from 'react';

import { useBasemapStyle } from '@/api/basemap';
import { useTheme } from '@/theme';
import { mapFontAssets } from '@/theme/fonts';

async function loadFontFaces(): Promise<Record<string, string>> {
  const entries = Object.entries(mapFontAssets).map(async ([name, assetId]) => {
    const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
    return [name, localUri ?? uri];
  });
  return Object.fromEntries(await Promise.all(entries));
}

/**
 * The basemap's style with the bundled fonts, so that pin labels need no network. Without a
 * basemap it is a plain background, on which overlays still work. Null while the fonts load.
 */
export function useMapStyle(): StyleSpecification | null {
  const { scheme, colors } = useTheme();
  const { data: basemapStyle } = useBasemapStyle(scheme);
  const { data: fontFaces, isPending } = useQuery({
    queryKey: ['mapFonts'],
    queryFn: loadFontFaces,
    staleTime: Infinity,
  });

  return useMemo(() => {
    if (isPending) return null;
    const plainStyle: StyleSpecification = {
      version: 8,
      sources: {},
      layers: [
        { id: 'background', type: 'background', paint: { 'background-color': colors.field } },
      ],
    };
    return { ...(basemapStyle ?? plainStyle), 'font-faces': fontFaces ?? {} };
  }, [basemapStyle, colors, fontFaces, isPending]);
}
