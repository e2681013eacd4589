import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';

import { pickPlace } from '@/components/search/pickPlace';
import {
  getTargetKey,
  HOME_TARGET,
  setFavourite,
  WORK_TARGET,
  type TargetKey,
} from '@/store/favouritesStore';

export const namedAddresses = [
  { target: HOME_TARGET, icon: House },
  { target: WORK_TARGET, icon: Briefcase },
] as const;

export type NamedAddress = (typeof namedAddresses)[number];

export function findNamedAddress(target: TargetKey): NamedAddress | undefined {
  return namedAddresses.find((address) => getTargetKey(address.target) === getTargetKey(target));
}

/** Opens Search and saves the chosen place as Home or Work under `label`. */
export function pickNamedAddress({ target }: NamedAddress, label: string): void {
  pickPlace({
    title: label,
    onPick: (place) => setFavourite({ ...place, ...target, label, address: place.label }, true),
  });
}
