import type { LucideIcon } from 'lucide-react-native';
import Handshake from 'lucide-react-native/icons/handshake';
import Luggage from 'lucide-react-native/icons/luggage';
import Store from 'lucide-react-native/icons/store';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';

import type { ClubSiteKind } from '@/api/clubSites';
import type { PinStyle } from '@/components/places/types';

export const kindStyles: Record<ClubSiteKind, { icon: LucideIcon; image: PinStyle['image'] }> = {
  BRANCH: { icon: Store, image: 'marker-club' },
  TRAVEL_AGENCY: { icon: Luggage, image: 'marker-travel-agency' },
  SAFETY_CENTRE: { icon: TrafficCone, image: 'marker-safety-centre' },
  MOBILITY_PARTNER: { icon: Handshake, image: 'marker-mobility-partner' },
};

export const clubSiteKinds = Object.keys(kindStyles) as ClubSiteKind[];
