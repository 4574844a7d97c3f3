import type { Category } from '@delta/shared/rules/sections';
import type { IconNode } from 'lucide';
import createElement from 'lucide/dist/esm/createElement.mjs';
import Anchor from 'lucide/dist/esm/icons/anchor.mjs';
import Cog from 'lucide/dist/esm/icons/cog.mjs';
import Hammer from 'lucide/dist/esm/icons/hammer.mjs';
import Handshake from 'lucide/dist/esm/icons/handshake.mjs';
import KeyRound from 'lucide/dist/esm/icons/key-round.mjs';
import Landmark from 'lucide/dist/esm/icons/landmark.mjs';
import Sofa from 'lucide/dist/esm/icons/sofa.mjs';
import Store from 'lucide/dist/esm/icons/store.mjs';
import Tent from 'lucide/dist/esm/icons/tent.mjs';
import Umbrella from 'lucide/dist/esm/icons/umbrella.mjs';
import Utensils from 'lucide/dist/esm/icons/utensils.mjs';
import Wrench from 'lucide/dist/esm/icons/wrench.mjs';
import Zap from 'lucide/dist/esm/icons/zap.mjs';

/** The icons of `theme/categoryLooks`, as DOM nodes. */
const ICONS: Record<Category, IconNode> = {
  electrician: Zap,
  tarpaulin: Tent,
  carpentry: Hammer,
  mechanic: Cog,
  upholstery: Sofa,
  other_service: Wrench,
  restaurant: Utensils,
  beach_bar: Umbrella,
  marina: Anchor,
  poi: Landmark,
  broker: Handshake,
  dealer: Store,
  rental: KeyRound,
};

export function categoryIcon(category: Category): SVGElement {
  return createElement(ICONS[category], { width: 18, height: 18, 'aria-hidden': 'true' });
}
