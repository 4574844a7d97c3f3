import type { FavoriteTarget } from '@delta/shared/schemas/favorite';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { setFavorite, useIsFavorite } from '../../hooks/useFavorites';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { IconButton } from '../ui/Button';

export function FavoriteButton({ targetType, targetId }: FavoriteTarget): ReactElement {
  const { t } = useTranslation();
  const signedIn = useSignedInAction();
  const isSaved = useIsFavorite({ targetType, targetId });
  const [toggle] = useAction(() => setFavorite({ targetType, targetId }, !isSaved));
  return (
    <IconButton
      icon={Heart}
      filled={isSaved}
      label={t(isSaved ? 'favorites.remove' : 'favorites.add')}
      onPress={() => signedIn(toggle)}
    />
  );
}
