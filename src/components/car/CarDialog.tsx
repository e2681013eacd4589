import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAndroidBack } from '@/hooks/useAndroidBack';

import { CarText } from './CarText';
import { useCarMetrics } from './useCarMetrics';

interface CarDialogProps {
  title: string;
  message: string;
  onClose: () => void;
  /** The buttons. */
  children: ReactNode;
}

/** One question that covers the screen. */
export function CarDialog({ title, message, onClose, children }: CarDialogProps): ReactNode {
  const { isLandscape } = useCarMetrics();
  useAndroidBack(onClose);
  return (
    <View className="absolute inset-0 items-center justify-center bg-background/90 p-4">
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        className="w-full max-w-[680px] gap-6 rounded-sheet border border-separator bg-card p-6"
      >
        <View className="gap-2">
          <CarText role="heading" variant="title1">
            {title}
          </CarText>
          <CarText variant="title3" weight="regular" color="secondary" numberOfLines={4}>
            {message}
          </CarText>
        </View>
        <View className={`gap-3 ${isLandscape ? 'flex-row' : 'flex-col-reverse'}`}>{children}</View>
      </View>
    </View>
  );
}
