import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Caravan from 'lucide-react-native/icons/caravan';
import Dog from 'lucide-react-native/icons/dog';
import Flame from 'lucide-react-native/icons/flame';
import GlassWater from 'lucide-react-native/icons/glass-water';
import House from 'lucide-react-native/icons/house';
import Plug from 'lucide-react-native/icons/plug';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Tent from 'lucide-react-native/icons/tent';
import Toilet from 'lucide-react-native/icons/toilet';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import WavesArrowDown from 'lucide-react-native/icons/waves-arrow-down';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Wifi from 'lucide-react-native/icons/wifi';

import type { CampsiteKind, Facility } from '@/api/camping';

export const campsiteKindIcons: Record<CampsiteKind, LucideIcon> = {
  CAMPSITE: Tent,
  PITCH: Caravan,
};

export const facilityIcons: Record<Facility, LucideIcon> = {
  ELECTRICITY: Plug,
  DRINKING_WATER: GlassWater,
  TOILETS: Toilet,
  SHOWERS: ShowerHead,
  DUMP_STATION: WavesArrowDown,
  WIFI: Wifi,
  LAUNDRY: WashingMachine,
  SHOP: ShoppingBasket,
  RESTAURANT: Utensils,
  SWIMMING_POOL: WavesLadder,
  PLAYGROUND: Volleyball,
  BARBECUE: Flame,
  CABINS: House,
  DOGS_ALLOWED: Dog,
  WHEELCHAIR_ACCESS: Accessibility,
};

export const campsiteKinds = Object.keys(campsiteKindIcons) as CampsiteKind[];
export const allFacilities = Object.keys(facilityIcons) as Facility[];
