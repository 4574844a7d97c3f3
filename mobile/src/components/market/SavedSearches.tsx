import { isSameSearch } from '@delta/shared/rules/marketSearch';
import type { MarketSearch } from '@delta/shared/schemas/listing';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useListingCount } from '../../hooks/useListings';
import { dotted } from '../../i18n/format';
import { showToast } from '../../store/dialogs.store';
import {
  forgetSearch,
  markSearchSeen,
  MAX_SAVED_SEARCHES,
  savedSearches,
  saveSearch,
  type SavedSearch,
} from '../../store/savedSearches.store';
import { IconButton } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { searchLabel } from './filterLabels';

type OnOpen = (search: MarketSearch) => void;

export function SavedSearches({ onOpen }: { onOpen: OnOpen }): ReactElement | null {
  const saved = savedSearches.useValue();
  if (!saved.length) return null;
  return (
    <ChipRow className="-mx-4">
      {saved.map((entry) => (
        <SavedSearchChip key={JSON.stringify(entry.search)} entry={entry} onOpen={onOpen} />
      ))}
    </ChipRow>
  );
}

function SavedSearchChip({ entry: { search, seenAt }, onOpen }: { entry: SavedSearch; onOpen: OnOpen }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const count = useListingCount({ ...search, postedAfter: seenAt }) ?? 0;
  const label = dotted(count > 0 && t('savedSearches.fresh', { count }), searchLabel(search, format));
  return (
    <Chip
      role="button"
      icon={Bookmark}
      label={label}
      spokenLabel={t('savedSearches.open', { label })}
      selected={count > 0}
      onPress={() => onOpen(search)}
    />
  );
}

/** Saves or forgets the search in view. While `isShown`, a saved one counts as looked at. */
export function SaveSearchButton({ search, isShown }: { search: MarketSearch; isShown: boolean }): ReactElement {
  const { t } = useTranslation();
  const saved = savedSearches.useValue();
  const isSaved = saved.some((entry) => isSameSearch(entry.search, search));
  const markSeen = useEffectEvent(() => isSaved && isShown && void markSearchSeen(search));
  const searchKey = JSON.stringify(search);
  useEffect(() => void markSeen(), [searchKey, isShown]);

  async function toggle(): Promise<unknown> {
    if (isSaved) return forgetSearch(search);
    if (saved.length >= MAX_SAVED_SEARCHES) return showToast(t('savedSearches.full', { max: MAX_SAVED_SEARCHES }));
    showToast(t((await saveSearch(search)) ? 'savedSearches.saved' : 'errors.storage_full'));
  }
  return (
    <IconButton
      icon={Bookmark}
      filled={isSaved}
      label={t(isSaved ? 'savedSearches.forget' : 'savedSearches.save')}
      onPress={toggle}
    />
  );
}
