import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Card } from './Card';

const pulse = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** One grey block of a loading placeholder, sized by `className`. */
export function Skeleton({ className }: { className: string }): ReactNode {
  return <View className={`rounded-badge bg-separator/70 ${className}`} />;
}

/** Pulses its Skeleton children and announces them as loading. */
export function SkeletonGroup({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={isMotionReduced ? undefined : pulse}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

/** The placeholder for a list of cards with an icon, two lines and a figure. */
export function SkeletonList({ rowCount = 6 }: { rowCount?: number }): ReactNode {
  return (
    <SkeletonGroup className="gap-2">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 px-3 py-6">
          <Skeleton className="h-11 w-11" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/4" />
            <Skeleton className="h-3 w-1/2" />
          </View>
          <Skeleton className="h-8 w-16" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
