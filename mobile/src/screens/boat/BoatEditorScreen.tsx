import { boatInputSchema, type BoatInput } from '@delta/shared/schemas/boat';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BoatTypeField } from '../../components/boat/BoatTypeField';
import { Form, SubmitButton } from '../../components/form/Form';
import { TextField, typedNumber } from '../../components/form/TextField';
import { SyncStatus } from '../../components/trips/SyncStatus';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { EmptyState, Skeleton } from '../../components/ui/States';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useGoBack } from '../../hooks/useGoBack';
import { useBoats, type Kept } from '../../hooks/useSynced';
import type { ScreenProps } from '../../navigation/screenTable';
import { newId } from '../../services/ids';
import { writeRecord } from '../../services/sync.service';
import { askToConfirm } from '../../store/dialogs.store';
import type { BoatParams } from '.';

const HALF = 'min-w-40 flex-1';

export default function BoatEditorScreen({ route }: ScreenProps<BoatParams['BoatEditor']>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  const boats = useBoats();
  const boat = boats?.find((kept) => kept.id === id);
  if (boats && (boat || !id)) return <BoatForm key={id} boat={boat} />;
  return (
    <Screen title={t('boatEditor.editTitle')}>
      {boats ? <EmptyState icon={CircleAlert} title={t('errors.not_found')} /> : <Skeleton />}
    </Screen>
  );
}

function BoatForm({ boat }: { boat: Kept<BoatInput> | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const goBack = useGoBack();
  const [id] = useState(() => boat?.id ?? newId());
  const saved = boat?.content;
  const form = useForm({
    schema: boatInputSchema,
    draftName: `boat.${boat?.id ?? 'new'}`,
    initialValues: {
      name: saved?.name ?? '',
      registration: saved?.registration ?? '',
      boatType: saved?.boatType ?? '',
      lengthM: typedNumber(saved?.lengthM, format),
      engine: saved?.engine ?? '',
      fuelLph: typedNumber(saved?.fuelLph, format),
      cruiseKnots: typedNumber(saved?.cruiseKnots, format),
      tankLitres: typedNumber(saved?.tankLitres, format),
    },
    async onSubmit(input) {
      await writeRecord('boats', id, { ...input, photoUrl: saved?.photoUrl ?? null });
      goBack();
    },
  });
  const [remove] = useAction(async (name: string) => {
    const question = { title: t('boatEditor.deleteTitle', { name }), message: t('boatEditor.deleteMessage') };
    if (!(await askToConfirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))) return;
    goBack();
    await writeRecord('boats', id, null);
  });

  return (
    <Screen
      title={t(boat ? 'boatEditor.editTitle' : 'boatEditor.newTitle')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <Form form={form}>
        {boat && <SyncStatus row={boat} />}
        <TextField name="name" label={t('boatEditor.name')} autoCapitalize="words" />
        <BoatTypeField name="boatType" />
        <View className="flex-row flex-wrap gap-4">
          <TextField
            name="registration"
            label={t('boatEditor.registration')}
            autoCapitalize="characters"
            autoCorrect={false}
            className={HALF}
          />
          <TextField name="lengthM" kind="measure" label={t('boatEditor.length')} className={HALF} />
        </View>
        <TextField name="engine" label={t('boatEditor.engine')} />
        <Section title={t('boatEditor.performance')} accent="teal">
          <TextField name="fuelLph" kind="measure" label={t('boatEditor.fuelLph')} />
          <TextField
            name="cruiseKnots"
            kind="measure"
            label={t('boatEditor.cruiseKnots')}
            hint={t('boatEditor.knotsHint')}
          />
          <TextField name="tankLitres" kind="measure" label={t('boatEditor.tank')} hint={t('boatEditor.tankHint')} />
        </Section>
        {saved && (
          <Button tone="destructive" icon={Trash} label={t('boatEditor.delete')} onPress={() => remove(saved.name)} />
        )}
      </Form>
    </Screen>
  );
}
