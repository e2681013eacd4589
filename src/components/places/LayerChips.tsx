import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui';
import { selectLayer } from '@/store/browseStore';

import { placeCategories } from './categories';
import type { PlaceCategory } from './types';

/** Map Home's layer switcher. */
export function LayerChips({ selectedCategory }: { selectedCategory: PlaceCategory }): ReactNode {
  return (
    <ChipRow>
      {placeCategories.map((category) => (
        <Chip
          key={category.layer}
          floating
          role="radio"
          label={category.getTexts().name}
          icon={category.icon}
          color={category.color}
          selected={category === selectedCategory}
          onPress={() => selectLayer(category.layer)}
        />
      ))}
    </ChipRow>
  );
}
