import { changeStage, insertStage, moveStage, removeStage } from '@delta/shared/rules/tripStages';
import type { Currency } from '@delta/shared/schemas/common';
import { MAX_NAME_LENGTH, stageInputSchema, type Stage } from '@delta/shared/schemas/trip';
import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStoredBusiness } from '../../hooks/useBusinesses';
import { useLiveForm } from '../../hooks/useLiveForm';
import type { TripEditor } from '../../services/tripEditor';
import { showToast } from '../../store/dialogs.store';
import { TextBox } from '../form/TextField';
import { Button, IconButton } from '../ui/Button';

export const STAGE_COSTS = ['mooringCost', 'foodCost', 'otherCost'] as const;

const FIELDS = stageInputSchema.pick({
  label: true,
  mooringCost: true,
  foodCost: true,
  otherCost: true,
  stayMinutes: true,
}).shape;
const HALF = 'max-w-full grow basis-[8rem]';

interface Props {
  editor: TripEditor;
  stage: Stage;
  currency: Currency;
  isLast: boolean;
}

/** An open stage's costs and actions. */
export function StagePanel({ editor, stage, currency, isLast }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const place = useStoredBusiness(stage.placeId);
  const { id, order, label } = stage;
  const ids = { id: editor.id, stageId: id };
  const field = useLiveForm(FIELDS, stage, (changes) => editor.change((trip) => changeStage(trip, id, changes)));
  const move = (to: number): void => editor.change((trip) => moveStage(trip, id, to));
  function remove(): void {
    editor.change((trip) => removeStage(trip, id));
    showToast(t('tripRoute.removed', { label }), {
      label: t('common.undo'),
      onPress: () => editor.change((trip) => insertStage(trip, stage, order)),
    });
  }
  function chooseRental(): void {
    // A field shows the record again only once it has lost the focus.
    Keyboard.dismiss();
    navigation.navigate('TripRental', ids);
  }

  return (
    <View className="gap-3 border-t border-line p-3">
      <View className="flex-row flex-wrap gap-2">
        {STAGE_COSTS.map((cost) => (
          <TextBox
            key={cost}
            kind="amount"
            label={t(`tripCosts.${cost}`)}
            currency={currency}
            placeholder="0"
            className={HALF}
            {...field(cost)}
          />
        ))}
        {order > 0 && (
          <TextBox
            kind="digits"
            label={t('tripRoute.stayMinutes')}
            placeholder="0"
            className={HALF}
            {...field('stayMinutes')}
          />
        )}
      </View>
      <TextBox label={t('tripRoute.label')} maxLength={MAX_NAME_LENGTH} {...field('label')} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          tone="tinted"
          icon={MapPin}
          label={t('tripServices.title')}
          className="grow"
          onPress={() => navigation.navigate('StopServices', ids)}
        />
        <Button
          compact
          tone="tinted"
          icon={KeyRound}
          label={t('tripCosts.addRental')}
          className="grow"
          onPress={chooseRental}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <IconButton icon={ArrowUp} label={t('tripRoute.moveUp')} disabled={!order} onPress={() => move(order - 1)} />
        <IconButton
          icon={ArrowDown}
          label={t('tripRoute.moveDown')}
          disabled={isLast}
          onPress={() => move(order + 1)}
        />
        {place && (
          <IconButton
            icon={Info}
            label={t('tripRoute.seePlace')}
            onPress={() => navigation.navigate('Business', { id: place.id })}
          />
        )}
        <IconButton
          tone="destructive"
          icon={Trash}
          label={t('tripRoute.remove')}
          className="ml-auto"
          onPress={remove}
        />
      </View>
    </View>
  );
}
