import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { openCarNavigation } from '@/car/useCarActions';
import { useIsVoiceAvailable } from '@/car/useIsVoiceAvailable';
import { ManeuverArrow } from '@/components/navigation/ManeuverArrow';
import { Badge, Icon, IconButton } from '@/components/ui';
import { getNextStep, getRemaining } from '@/guidance/progress';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/services';
import { useNavigationStore } from '@/store/navigationStore';
import { palettes } from '@/theme';

import { CarText } from './CarText';
import { useCarMetrics } from './useCarMetrics';

/** The next maneuver of a running session, which leads back to Car Navigation. */
function GuidanceButton(): ReactNode {
  const { t } = useTranslation('car');
  const { formatDistance } = useFormatters();
  const { startup, guidance } = useNavigationStore();
  if (!startup && !guidance) return null;
  const isOnRoute = guidance && guidance.status !== 'REROUTING' && guidance.status !== 'ARRIVED';
  const step = isOnRoute ? getNextStep(guidance) : null;
  return (
    <Pressable
      role="button"
      aria-label={t('home.returnToNavigation')}
      className="h-[72px] flex-row items-center justify-center gap-2 rounded-full px-5 active:opacity-70"
      style={{ backgroundColor: palettes.light.tint }}
      onPress={openCarNavigation}
    >
      {step ? (
        <ManeuverArrow maneuver={step.maneuver} size={40} />
      ) : (
        <Icon icon={Navigation2} size={32} filled />
      )}
      {guidance && step && (
        <CarText variant="title2" tabular>
          {formatDistance(getRemaining(guidance, step.distanceM).distanceM)}
        </CarText>
      )}
    </Pressable>
  );
}

function SearchButtons(): ReactNode {
  const { t } = useTranslation(['car', 'search']);
  const isVoiceAvailable = useIsVoiceAvailable();
  return (
    <>
      <Pressable
        role="button"
        className="h-[72px] flex-1 flex-row items-center gap-3 rounded-full bg-card px-6 active:bg-separator"
        onPress={() => router.push('/car/search')}
      >
        <Icon icon={Search} color="secondary" size={28} />
        <CarText variant="title3" color="secondary" numberOfLines={1} className="shrink">
          {t('search:pill')}
        </CarText>
      </Pressable>
      {isVoiceAvailable && (
        <IconButton
          icon={Mic}
          label={t('voice.start')}
          variant="primary"
          onPress={() => router.push({ pathname: '/car/search', params: { input: 'voice' } })}
        />
      )}
    </>
  );
}

export function HomeHeader(): ReactNode {
  const { t } = useTranslation('car');
  const { carConnection } = useServices();
  const { gap, isLandscape } = useCarMetrics();
  const rowProps = { className: 'flex-row items-center', style: { gap } };
  return (
    <View style={{ gap }}>
      <View {...rowProps}>
        <View className={`gap-0.5 px-2 ${isLandscape ? '' : 'flex-1'}`}>
          <CarText role="heading" variant={isLandscape ? 'title3' : 'title1'} weight="bold">
            {t('title')}
          </CarText>
          <Badge label={t('beta')} color="priceMid" />
        </View>
        {isLandscape && (
          <>
            <GuidanceButton />
            <SearchButtons />
          </>
        )}
        <IconButton
          icon={X}
          label={t('exit')}
          variant="floating"
          onPress={() => carConnection.disconnect()}
        />
      </View>
      {!isLandscape && (
        <>
          <GuidanceButton />
          <View {...rowProps}>
            <SearchButtons />
          </View>
        </>
      )}
    </View>
  );
}
