import type { ComponentProps, ReactNode } from 'react';

import { Text } from '@/components/ui';

/** Car mode's type is already large, and its screens must fit without scrolling. */
export const MAX_CAR_FONT_SCALE = 1.3;

export function CarText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text maxFontSizeMultiplier={MAX_CAR_FONT_SCALE} {...props} />;
}
