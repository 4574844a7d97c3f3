import type { Point } from '@delta/shared/rules/geo';
import { dockSchema, type Dock } from '@delta/shared/schemas/account';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Form, SubmitButton } from '../../components/form/Form';
import { TextField } from '../../components/form/TextField';
import { PinPicker } from '../../components/map/PinPicker';
import { Notice } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useForm } from '../../hooks/useForm';
import { useGoBack } from '../../hooks/useGoBack';
import { choosePreference } from '../../services/preferences.service';
import { showToast } from '../../store/dialogs.store';
import { preferences } from '../../store/preferences.store';

export default function MyDockScreen(): ReactElement {
  const dock = preferences.useValue((chosen) => chosen.dock);
  // Opened from a link, it draws before the stored dock has been read.
  return <DockForm key={String(preferences.useLoaded())} dock={dock} />;
}

function DockForm({ dock }: { dock: Dock | null }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useForm({
    schema: dockSchema,
    initialValues: { name: dock?.name ?? '', pin: (dock && { lat: dock.lat, lng: dock.lng }) as Point | null },
    toInput: ({ name, pin }) => ({ name, ...pin }),
    draftName: 'dock',
    onSubmit: (input) => choosePreference('dock', input).then(goBack),
  });
  const { values, submitCount, setFieldValue } = form.formik;

  function remove(): void {
    void choosePreference('dock', null);
    showToast(t('dock.removed'), { label: t('common.undo'), onPress: () => void choosePreference('dock', dock) });
    goBack();
  }

  return (
    <Screen title={t('dock.title')} footer={<SubmitButton form={form} label={t('common.save')} />}>
      <Form form={form}>
        <Notice icon={Lock} message={t('dock.privacy')} />
        <TextField name="name" label={t('dock.name')} hint={t('dock.nameHint')} />
        <PinPicker
          label={t('dock.pin')}
          value={values.pin}
          onChange={(pin) => void setFieldValue('pin', pin)}
          error={submitCount > 0 && !values.pin ? 'required' : undefined}
        />
        {dock && <Button tone="destructive" label={t('dock.remove')} onPress={remove} />}
      </Form>
    </Screen>
  );
}
