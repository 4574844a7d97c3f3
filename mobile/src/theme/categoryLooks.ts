import type { Category } from '@delta/shared/rules/sections';
import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Cog from 'lucide-react-native/icons/cog';
import Hammer from 'lucide-react-native/icons/hammer';
import Handshake from 'lucide-react-native/icons/handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Sofa from 'lucide-react-native/icons/sofa';
import Store from 'lucide-react-native/icons/store';
import Tent from 'lucide-react-native/icons/tent';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { Accent } from './tokens';

export const CATEGORY_LOOKS: Record<Category, { icon: LucideIcon; accent: Accent }> = {
  electrician: { icon: Zap, accent: 'amber' },
  tarpaulin: { icon: Tent, accent: 'teal' },
  carpentry: { icon: Hammer, accent: 'violet' },
  mechanic: { icon: Cog, accent: 'green' },
  upholstery: { icon: Sofa, accent: 'pink' },
  other_service: { icon: Wrench, accent: 'slate' },
  restaurant: { icon: Utensils, accent: 'amber' },
  beach_bar: { icon: Umbrella, accent: 'pink' },
  marina: { icon: Anchor, accent: 'teal' },
  poi: { icon: Landmark, accent: 'violet' },
  broker: { icon: Handshake, accent: 'blue' },
  dealer: { icon: Store, accent: 'green' },
  rental: { icon: KeyRound, accent: 'violet' },
};
