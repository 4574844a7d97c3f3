import type { Visit } from '@delta/shared/rules/tripDay';
import { addWayBack, isFull, lacksWayBack } from '@delta/shared/rules/tripStages';
import { MAX_STAGES } from '@delta/shared/schemas/trip';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { newId } from '../../services/ids';
import type { TripEditor } from '../../services/tripEditor';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import type { DragOrder } from './DragOrder';
import { StageRow } from './StageRow';

export function StageList({ editor, order }: { editor: TripEditor; order: DragOrder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trip, estimate, day } = useStore(editor.plan);
  const { stages, date, currency } = trip;
  function addStop(): void {
    // The picker writes to the stored trip, and a new one is not stored yet.
    if (!editor.isStored()) editor.keep();
    navigation.navigate('StagePicker', { id: editor.id });
  }
  return (
    <View className="gap-3">
      {stages.length > 0 && (
        <View>
          {stages.map((stage, index) => (
            <StageRow
              key={stage.id}
              {...{ editor, order, stage, date, currency }}
              visit={day.visits[index] as Visit}
              leg={estimate.legs[index]}
            />
          ))}
        </View>
      )}
      {stages.length < 2 && (
        <Text variant="detail" className="text-center">
          {t(stages.length ? 'tripRoute.secondStop' : 'tripRoute.firstStop')}
        </Text>
      )}
      {isFull(stages) ? (
        <Notice message={t('trips.full', { max: MAX_STAGES })} />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button
            compact
            tone="dashed"
            icon={Plus}
            label={t('tripRoute.addStop')}
            className="min-h-12 grow"
            onPress={addStop}
          />
          {lacksWayBack(stages) && (
            <Button
              compact
              tone="dashed"
              icon={Undo2}
              label={t('tripRoute.addWayBack')}
              className="min-h-12 grow"
              onPress={() => editor.change((current) => addWayBack(current, newId()))}
            />
          )}
        </View>
      )}
    </View>
  );
}
