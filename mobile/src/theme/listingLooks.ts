import type { Listing, ListingKind } from '@delta/shared/schemas/listing';
import type { LucideIcon } from 'lucide-react-native';
import Fan from 'lucide-react-native/icons/fan';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Ship from 'lucide-react-native/icons/ship';
import type { Accent } from './tokens';

interface Look {
  icon: LucideIcon;
  accent: Accent;
}

const KIND_LOOKS: Record<ListingKind, Look> = {
  boat: { icon: Ship, accent: 'blue' },
  part: { icon: Fan, accent: 'violet' },
  accessory: { icon: LifeBuoy, accent: 'amber' },
};

export function listingLook({ kind, boatType }: Pick<Listing, 'kind' | 'boatType'>): Look {
  return boatType === 'velero' ? { icon: Sailboat, accent: 'teal' } : KIND_LOOKS[kind];
}
