import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Chip, ChipRow } from '@/components/ui';
import { selectLayer } from '@/store/browseStore';

import { placeCategories } from './categories';
import type { PlaceCategory } from './types';

/** Below this window width, divided by the font scale, only the selected chip has a label. */
const MIN_LABELLED_WIDTH = 600;

/** Map Home's layer switcher. */
export function LayerChips({ selectedCategory }: { selectedCategory: PlaceCategory }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_LABELLED_WIDTH;
  return (
    <ChipRow>
      {placeCategories.map((category) => (
        <Chip
          key={category.layer}
          floating
          role="radio"
          label={category.getTexts().name}
          icon={category.icon}
          iconOnly={isCompact && category !== selectedCategory}
          color={category.color}
          selected={category === selectedCategory}
          onPress={() => selectLayer(category.layer)}
        />
      ))}
    </ChipRow>
  );
}
