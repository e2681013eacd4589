import type { LucideIcon } from 'lucide-react-native';
import Bed from 'lucide-react-native/icons/bed';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Building from 'lucide-react-native/icons/building';
import Camera from 'lucide-react-native/icons/camera';
import Castle from 'lucide-react-native/icons/castle';
import Church from 'lucide-react-native/icons/church';
import Crosshair from 'lucide-react-native/icons/crosshair';
import EvCharger from 'lucide-react-native/icons/ev-charger';
import Fuel from 'lucide-react-native/icons/fuel';
import Hospital from 'lucide-react-native/icons/hospital';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import Shield from 'lucide-react-native/icons/shield';
import Ship from 'lucide-react-native/icons/ship';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Tent from 'lucide-react-native/icons/tent';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';

import type { SearchResult } from '@/services/routing';
import type { ColorName } from '@/theme';

const kindStyles = {
  TOWN: { group: 'places', icon: Building, color: 'secondary' },
  STREET: { group: 'places', icon: Signpost, color: 'secondary' },
  ADDRESS: { group: 'places', icon: MapPin, color: 'secondary' },
  COORDINATES: { group: 'places', icon: Crosshair, color: 'secondary' },
  SIGHT: { group: 'sights', icon: Camera, color: 'priceMid' },
  AMENITY: { group: 'amenities', icon: MapPin, color: 'secondary' },
  FUEL: { group: 'fuel', icon: Fuel, color: 'tint' },
  CHARGER: { group: 'chargers', icon: EvCharger, color: 'charger' },
  CAMPSITE: { group: 'campsites', icon: Tent, color: 'camping' },
  CLUB_SITE: { group: 'clubSites', icon: Shield, color: 'club' },
} as const satisfies Record<SearchResult['kind'], ResultStyle & { group: string }>;

const categoryIcons: Record<NonNullable<SearchResult['category']>, LucideIcon> = {
  ATTRACTION: Camera,
  CASTLE: Castle,
  MONUMENT: Landmark,
  MUSEUM: Landmark,
  PARK: Trees,
  PLACE_OF_WORSHIP: Church,
  VIEWPOINT: Binoculars,
  AIRPORT: Plane,
  FERRY_TERMINAL: Ship,
  HOSPITAL: Hospital,
  HOTEL: Bed,
  PARKING: SquareParking,
  RAILWAY_STATION: TrainFront,
  RESTAURANT: Utensils,
  SHOP: ShoppingBag,
  VENUE: Building,
};

interface ResultStyle {
  icon: LucideIcon;
  color: ColorName;
}

type ResultGroup = (typeof kindStyles)[SearchResult['kind']]['group'];

export function getResultStyle({ kind, category }: SearchResult): ResultStyle {
  const { icon, color } = kindStyles[kind];
  return { icon: category ? categoryIcons[category] : icon, color };
}

/** Groups are ordered by their best result, so the best match overall stays first. */
export function groupResults(results: SearchResult[]): [ResultGroup, SearchResult[]][] {
  const groups = new Map<ResultGroup, SearchResult[]>();
  for (const result of results) {
    const { group } = kindStyles[result.kind];
    groups.set(group, [...(groups.get(group) ?? []), result]);
  }
  return [...groups];
}
