import { tailoringFor, type Tailoring } from '@delta/shared/rules/tailoring';
import { preferences } from '../store/preferences.store';

export function useTailoring(): Tailoring {
  return tailoringFor(preferences.useValue((chosen) => chosen.audience));
}
