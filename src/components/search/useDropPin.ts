import { useTranslation } from 'react-i18next';

import { useServices } from '@/services';
import { openPlace, usePlaceStore } from '@/store/placeStore';
import type { LatLng } from '@/utils/geo';
import { playImpactHaptic } from '@/utils/haptics';

import { createAddressTarget } from './resultTarget';

/** Opens the place sheet for a position at once, and names it when its address arrives. */
export function useDropPin(): (position: LatLng) => Promise<void> {
  const { t } = useTranslation('search');
  const { routing } = useServices();
  return async (position) => {
    const pin = createAddressTarget(position, t('droppedPin'));
    playImpactHaptic();
    openPlace(pin);
    // Without a connection the pin keeps its generic name and works as before.
    const nearest = await routing.reverseGeocode(position).catch(() => null);
    if (!nearest || usePlaceStore.getState().selectedPlace !== pin) return;
    const label = nearest.kind === 'TOWN' ? t('near', { name: nearest.name }) : nearest.name;
    openPlace({ ...pin, label, address: nearest.detail ?? undefined });
  };
}
