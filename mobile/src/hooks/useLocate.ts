import type { Point } from '@delta/shared/rules/geo';
import { useTranslation } from 'react-i18next';
import { freshPosition } from '../services/freshPosition.service';
import { showToast } from '../store/dialogs.store';
import { useAction } from './useAction';

/** The action of a "my position" button. It says why when there is no position to give. */
export function useLocate(onFound: (point: Point) => void): [locate: () => void, busy: boolean] {
  const { t } = useTranslation();
  return useAction(async () => {
    const found = await freshPosition();
    if (typeof found === 'string') showToast(t(`map.position.${found}`));
    else onFound({ lat: found.lat, lng: found.lng });
  });
}
