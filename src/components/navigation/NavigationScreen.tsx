import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { goBack } from '@/components/ui';
import { useHasSession, useNavigationStore } from '@/store/navigationStore';

import { GuidanceView } from './GuidanceView';
import { StartupView } from './StartupView';

/** Renders the navigation session, and closes when there is none. */
export function NavigationScreen({
  startsWithOverview,
}: {
  startsWithOverview: boolean;
}): ReactNode {
  const startup = useNavigationStore((state) => state.startup);
  const guidance = useNavigationStore((state) => state.guidance);
  const hasSession = useHasSession();

  useFocusEffect(
    useCallback(() => {
      if (!hasSession) goBack();
    }, [hasSession]),
  );

  if (guidance) return <GuidanceView guidance={guidance} startsWithOverview={startsWithOverview} />;
  return startup && <StartupView startup={startup} />;
}
