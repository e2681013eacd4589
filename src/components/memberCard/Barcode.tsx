import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { barcodeColors } from '@/theme';
import { encodeCode128 } from '@/utils/code128';

const BAR_HEIGHT = 96;

export function Barcode({ value }: { value: string }): ReactNode {
  const { t } = useTranslation('account');
  const [availableWidth, setAvailableWidth] = useState(0);
  const { path, moduleCount } = encodeCode128(value);
  // A whole number of pixels per module keeps equal bars equally wide.
  const pixelsPerModule = Math.max(
    1,
    Math.floor((availableWidth * PixelRatio.get()) / moduleCount),
  );
  const width = (pixelsPerModule * moduleCount) / PixelRatio.get();

  return (
    <View
      accessible
      role="img"
      aria-label={t('card.barcode', { value })}
      className="items-center"
      style={{ backgroundColor: barcodeColors.space }}
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
    >
      <Svg
        width={width}
        height={BAR_HEIGHT}
        viewBox={`0 0 ${moduleCount} 1`}
        preserveAspectRatio="none"
      >
        <Path d={path} fill={barcodeColors.bar} />
      </Svg>
    </View>
  );
}
