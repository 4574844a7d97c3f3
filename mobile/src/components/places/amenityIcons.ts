import type { Amenity } from '@delta/shared/schemas/business';
import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Car from 'lucide-react-native/icons/car';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Fuel from 'lucide-react-native/icons/fuel';
import Ship from 'lucide-react-native/icons/ship';
import Toilet from 'lucide-react-native/icons/toilet';
import TriangleRight from 'lucide-react-native/icons/triangle-right';

export const AMENITY_ICONS: Record<Amenity, LucideIcon> = {
  visitor_dock: Anchor,
  fuel: Fuel,
  toilets: Toilet,
  ramp: TriangleRight,
  public_launch: Ship,
  road_access: Car,
  cards: CreditCard,
};
