import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openCarHome } from '@/car/useCarActions';
import { IconButton } from '@/components/ui';

import { CarText } from './CarText';
import { useCarMetrics } from './useCarMetrics';

export function CarBackButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('actions.back')}
      variant="floating"
      onPress={openCarHome}
    />
  );
}

interface CarHeaderProps {
  title: string;
  subtitle?: string;
  /** Shown after the title. */
  children?: ReactNode;
}

export function CarHeader({ title, subtitle, children }: CarHeaderProps): ReactNode {
  const { isLandscape, detailVariant } = useCarMetrics();
  return (
    <View className="flex-row items-center gap-4">
      <CarBackButton />
      <View className="flex-1">
        <CarText role="heading" variant={isLandscape ? 'title1' : 'title2'}>
          {title}
        </CarText>
        {subtitle ? (
          <CarText variant={detailVariant} color="secondary" numberOfLines={2}>
            {subtitle}
          </CarText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** The frame of a car screen: a fixed header above content that fills the rest or scrolls. */
export function CarScreen({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { gap } = useCarMetrics();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        gap,
        paddingTop: top + gap,
        paddingRight: Math.max(right, gap),
        paddingLeft: Math.max(left, gap),
      }}
    >
      {header}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerClassName="grow"
        >
          <View className="grow" style={{ gap, paddingBottom: Math.max(bottom, gap) }}>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}
