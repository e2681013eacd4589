import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { pickPlace } from '@/components/search/pickPlace';
import { Chip } from '@/components/ui';
import { i18n } from '@/i18n';
import { chooseCenter, usePlaceStore } from '@/store/placeStore';

import type { HomeCenter } from './useHomeCenter';

/** Opens Search to choose the place that Nearby lists around. */
export function pickCenter(): void {
  pickPlace({
    title: i18n.t('map:list.chooseCenter'),
    onPick: chooseCenter,
    onPickCurrentPosition: () => chooseCenter(null),
  });
}

/** Names the list's centre unless it is the user's position. */
export function CenterChip({ home }: { home: HomeCenter }): ReactNode {
  const { t } = useTranslation('map');
  const chosenCenter = usePlaceStore((state) => state.chosenCenter);
  const shortenLabel = (label: string) => label.split(',')[0] ?? label;

  if (chosenCenter) {
    const label = shortenLabel(chosenCenter.label);
    return (
      <Chip
        role="button"
        selected
        icon={MapPin}
        trailingIcon={X}
        label={label}
        aria-label={t('filters.remove', { label })}
        onPress={() => chooseCenter(null)}
      />
    );
  }
  if (home.source !== 'search') return null;
  return <Chip role="button" icon={MapPin} label={shortenLabel(home.label)} onPress={pickCenter} />;
}
