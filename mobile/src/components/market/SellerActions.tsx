import { SELLER_LIFECYCLE } from '@delta/shared/rules/listings';
import type { Listing } from '@delta/shared/schemas/listing';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { api } from '../../services/api';
import { askToConfirm, showToast } from '../../store/dialogs.store';
import { Button } from '../ui/Button';

const MOVE_ICONS = { paused: Pause, active: Play, sold: CircleCheck };
type Move = keyof typeof MOVE_ICONS;

interface Props {
  listing: Listing;
  onDone(outcome: Move | 'copied' | 'deleted'): void;
}

/** The moves that the lifecycle allows, then copy and delete. What cannot be undone asks first. */
export function SellerActions({ listing: { id, title, status }, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = (action: 'sold' | 'delete'): Promise<boolean> =>
    askToConfirm({
      title: t(`myListings.${action}Title`),
      message: t(`myListings.${action}Message`, { title }),
      confirmLabel: t(`myListings.${action}Confirm`),
      destructive: action === 'delete',
    });
  const [move, isMoving] = useAction(async (next: Move) => {
    if (next === 'sold' && !(await confirm('sold'))) return;
    await api.setListingStatus({ params: { id }, body: { status: next } });
    onDone(next);
  });
  const [remove, isRemoving] = useAction(async () => {
    if (!(await confirm('delete'))) return;
    await api.deleteListing({ params: { id } });
    showToast(t('myListings.deleted'));
    onDone('deleted');
  });
  function copy(): void {
    onDone('copied');
    navigation.navigate('ListingEditor', { copyOf: id });
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {SELLER_LIFECYCLE[status].next.map((next) => (
        <Button
          key={next}
          compact
          tone="tinted"
          icon={MOVE_ICONS[next]}
          label={t(`myListings.moveTo.${next}`)}
          disabled={isMoving}
          onPress={() => move(next)}
          className="grow"
        />
      ))}
      <Button compact tone="tinted" icon={Copy} label={t('myListings.copy')} onPress={copy} className="grow" />
      <Button
        compact
        tone="destructive"
        icon={Trash}
        label={t('common.delete')}
        busy={isRemoving}
        onPress={remove}
        className="grow"
      />
    </View>
  );
}
