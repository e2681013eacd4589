import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPadding } from '@/services/mapView';

const MARGIN = 10;
const MAX_COLUMN_WIDTH = 380;

interface NavigationLayoutProps {
  map?: ReactNode;
  banner: ReactNode;
  panel: ReactNode;
  /** Enlarges the landscape column, for a display that is read from further away. */
  columnScale?: number;
  /** Floats over the part of the map that the banner and the panel leave free. */
  children?: ReactNode;
  /** Reports the distance of that free part from each edge of the screen. */
  onMapPaddingChange?: (padding: MapPadding) => void;
}

/** Banner above and panel below the map in portrait; both in a left column in landscape. */
export function NavigationLayout({
  map,
  banner,
  panel,
  columnScale = 1,
  children,
  onMapPaddingChange,
}: NavigationLayoutProps): ReactNode {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = window.width > window.height;
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, window.width * 0.44);
  const columnStyle: ViewStyle = {
    width: columnWidth,
    height: `${100 / columnScale}%`,
    marginRight: columnWidth * (columnScale - 1),
    transform: [{ scale: columnScale }],
    transformOrigin: 'left top',
  };

  return (
    <View className="flex-1 bg-field">
      {map}
      <View
        className={`flex-1 gap-2.5 ${isLandscape ? 'flex-row' : ''}`}
        pointerEvents="box-none"
        style={{
          paddingTop: insets.top + MARGIN,
          paddingRight: Math.max(insets.right, MARGIN),
          paddingBottom: Math.max(insets.bottom, MARGIN),
          paddingLeft: Math.max(insets.left, MARGIN),
        }}
      >
        <View
          className="justify-between gap-2"
          pointerEvents="box-none"
          style={isLandscape ? columnStyle : undefined}
        >
          {banner}
          {isLandscape && panel}
        </View>
        <View
          className="flex-1"
          pointerEvents="box-none"
          onLayout={({ nativeEvent: { layout } }) =>
            onMapPaddingChange?.({
              top: layout.y,
              left: layout.x,
              right: Math.max(0, window.width - layout.x - layout.width),
              bottom: Math.max(0, window.height - layout.y - layout.height),
            })
          }
        >
          {children}
        </View>
        {!isLandscape && panel}
      </View>
    </View>
  );
}
