import { typedNumber } from '@delta/shared/rules/numbers';
import { boatInputSchema, type BoatInput } from '@delta/shared/schemas/boat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BoatTypeField } from '../../components/boat/BoatTypeField';
import { Form, SubmitButton } from '../../components/form/Form';
import { TextField } from '../../components/form/TextField';
import { PhotosField } from '../../components/photos/PhotosField';
import { MissingRecord } from '../../components/trips/MissingRecord';
import { SyncStatus } from '../../components/trips/SyncStatus';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useAction } from '../../hooks/useAction';
import { useBoatPhoto } from '../../hooks/useBoatPhoto';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useGoBack } from '../../hooks/useGoBack';
import { useBoats, type Kept } from '../../hooks/useSynced';
import type { ScreenProps } from '../../navigation/screenTable';
import { deleteBoat, saveBoat } from '../../services/boats.service';
import { isHeld } from '../../services/photos.service';
import { waitingBoatPhotos } from '../../store/boatPhotos.store';
import { useConnection } from '../../store/connection.store';
import { askToConfirm, showToast } from '../../store/dialogs.store';
import type { BoatParams } from '.';

const HALF = 'min-w-40 flex-1';

export default function BoatEditorScreen({ route }: ScreenProps<BoatParams['BoatEditor']>): ReactElement {
  const { t } = useTranslation();
  const id = route.params?.id;
  const boats = useBoats();
  const boat = boats?.find((kept) => kept.id === id);
  const knowsPhotos = waitingBoatPhotos.useLoaded();
  if (!boats || !knowsPhotos || (id && !boat))
    return <MissingRecord title={t('boatEditor.editTitle')} loading={!knowsPhotos} />;
  return <BoatForm key={id} boat={boat} />;
}

function BoatForm({ boat }: { boat: Kept<BoatInput> | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const goBack = useGoBack();
  const photo = useBoatPhoto(boat);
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
      photos: photo ? [photo] : [],
    },
    // A new boat's id is the form's own key, so saving again after a failure makes no second boat.
    async onSubmit(input, { idempotencyKey, values: { photos } }) {
      await saveBoat(boat?.id ?? idempotencyKey, input, photos[0]);
      if (photos.some(isHeld) && useConnection.getState().offline) showToast(t('boatEditor.photoFollows'));
      goBack();
    },
  });
  const [remove] = useAction(async ({ id, content: { name } }: Kept<BoatInput>) => {
    const question = { title: t('boatEditor.deleteTitle', { name }), message: t('boatEditor.deleteMessage') };
    if (!(await askToConfirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))) return;
    goBack();
    await deleteBoat(id);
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
        <PhotosField isPrivate name="photos" max={1} label={t('boatEditor.photo')} />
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
        {boat && <Button tone="destructive" icon={Trash} label={t('boatEditor.delete')} onPress={() => remove(boat)} />}
      </Form>
    </Screen>
  );
}
