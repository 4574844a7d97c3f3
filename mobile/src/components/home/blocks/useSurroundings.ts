import type { Point } from '@delta/shared/rules/geo';
import { useNow } from '../../../hooks/useNow';
import { usePosition } from '../../../hooks/usePosition';
import { useCatalog } from '../../../store/catalog.store';
import { preferences } from '../../../store/preferences.store';

interface Surroundings {
  catalog: ReturnType<typeof useCatalog.getState>;
  now: number;
  position: Point | null;
  dock: Point | null;
}

/** What a block needs to pick businesses near the user. */
export function useSurroundings(): Surroundings {
  const dock = preferences.useValue((chosen) => chosen.dock);
  return { catalog: useCatalog(), now: useNow(), position: usePosition(), dock };
}
