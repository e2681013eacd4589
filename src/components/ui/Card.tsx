import { createContext, use, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { floatingShadow } from '@/theme';

/** True inside a sheet, whose surface has the card colour. */
export const SheetSurfaceContext = createContext(false);

/** The background class that sets a card apart from the surface beneath it. */
export function useCardBackground(): string {
  return use(SheetSurfaceContext) ? 'bg-background' : 'bg-card';
}

interface CardProps extends ViewProps {
  /** Casts a shadow, for use over the map. */
  floating?: boolean;
}

/** A rounded surface without padding of its own. */
export function Card({ floating, className = '', style, ...props }: CardProps): ReactNode {
  const background = useCardBackground();
  return (
    <View
      className={`rounded-card ${background} ${className}`}
      style={[floating && floatingShadow, style]}
      {...props}
    />
  );
}
