import { DOCUMENT_KINDS, documentDetailsSchema } from '@delta/shared/schemas/document';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentFileField } from '../../components/boat/DocumentFileField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { Form, SubmitButton } from '../../components/form/Form';
import { MissingRecord } from '../../components/trips/MissingRecord';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useDocuments } from '../../hooks/useDocuments';
import { useForm } from '../../hooks/useForm';
import { useGoBack } from '../../hooks/useGoBack';
import { useBoats } from '../../hooks/useSynced';
import type { ScreenProps } from '../../navigation/screenTable';
import type { PickedFile } from '../../services/documentPicker';
import { addDocument, changeDocument } from '../../services/documents.service';
import { RequestError } from '../../services/RequestError';
import type { KeptDocument } from '../../store/documents.store';
import type { BoatParams } from '.';

export default function DocumentEditorScreen({ route }: ScreenProps<BoatParams['DocumentEditor']>): ReactElement {
  const { t } = useTranslation();
  const { boatId, id } = route.params;
  const documents = useDocuments();
  const boat = useBoats()?.find((kept) => kept.id === boatId);
  const document = documents?.find((kept) => kept.id === id);
  if (!documents || !boat || (id && !document)) {
    return <MissingRecord title={t('boat.document')} loading={!documents} />;
  }
  return <DocumentForm key={id} boatId={boatId} boatName={boat.content.name} document={document} />;
}

interface FormProps {
  boatId: string;
  boatName: string;
  document: KeptDocument | undefined;
}

function DocumentForm({ boatId, boatName, document }: FormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  // Outside the form's values: a draft has no room for ten megabytes.
  const [file, setFile] = useState<PickedFile>();
  const form = useForm({
    schema: documentDetailsSchema,
    draftName: `document.${document?.id ?? boatId}`,
    initialValues: { kind: document?.kind ?? '', expiresOn: document?.expiresOn ?? '' },
    async onSubmit(details) {
      if (document) await changeDocument(document.id, details);
      else if (file) await addDocument(boatId, details, file);
      else throw new RequestError('invalid_fields');
      goBack();
    },
  });
  const kinds = DOCUMENT_KINDS.map((value) => ({ value, label: t(`boat.kind.${value}`) }));
  const lacksFile = !file && form.formik.submitCount > 0;
  // Once the missing file is chosen, the complaint about it goes.
  const isAnswered = file && form.failure instanceof RequestError && form.failure.code === 'invalid_fields';
  return (
    <Screen
      title={t(document ? 'boat.editDocument' : 'boat.newDocument')}
      subtitle={boatName}
      footer={<SubmitButton form={isAnswered ? { ...form, failure: undefined } : form} label={t('common.save')} />}
    >
      <Form form={form}>
        <ChoiceField name="kind" label={t('boat.kindLabel')} options={kinds} />
        {!document && (
          <DocumentFileField value={file} onChange={setFile} error={lacksFile ? 'file_required' : undefined} />
        )}
        <DateField optional name="expiresOn" label={t('boat.expiresOn')} hint={t('boat.expiresOnHint')} />
        <Text variant="caption">{t('boat.privacy')}</Text>
      </Form>
    </Screen>
  );
}
