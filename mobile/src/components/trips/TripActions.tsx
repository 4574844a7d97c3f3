import { deltaDay } from '@delta/shared/rules/deltaTime';
import { copyOfTrip } from '@delta/shared/rules/newTrip';
import { StackActions, useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../hooks/useGoBack';
import { newId } from '../../services/ids';
import { writeRecord } from '../../services/sync.service';
import type { TripEditor } from '../../services/tripEditor';
import { askToConfirm, showToast } from '../../store/dialogs.store';
import { Button } from '../ui/Button';

export function TripActions({ editor }: { editor: TripEditor }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const [duplicate] = useAction(async () => {
    const { trip } = editor.plan.getState();
    const id = newId();
    await writeRecord('trips', id, copyOfTrip(trip, t('trips.copyName', { name: trip.name }), deltaDay(Date.now())));
    navigation.dispatch(StackActions.replace('TripEditor', { id }));
    showToast(t('trips.duplicated'));
  });
  const [remove] = useAction(async () => {
    const { name } = editor.plan.getState().trip;
    const question = { title: t('trips.deleteTitle', { name }), message: t('trips.deleteMessage') };
    if (!(await askToConfirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))) return;
    goBack();
    await writeRecord('trips', editor.id, null);
  });
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button tone="tinted" icon={Copy} label={t('trips.duplicate')} className="grow" onPress={duplicate} />
      <Button tone="destructive" icon={Trash} label={t('trips.delete')} className="grow" onPress={remove} />
    </View>
  );
}
