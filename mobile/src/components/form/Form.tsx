import { FormikProvider, type FormikValues } from 'formik';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormState } from '../../hooks/useForm';
import { errorText } from '../../i18n/errorText';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';

/** Gives its fields their form. They find their values by `name`. */
export function Form<Values extends FormikValues>({
  form,
  children,
}: PropsWithChildren<{ form: FormState<Values> }>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormikProvider value={form.formik}>
      {form.discardDraft && (
        <Notice message={t('common.draftRestored')}>
          <Button compact tone="plain" label={t('common.discardDraft')} onPress={form.discardDraft} />
        </Notice>
      )}
      {children}
    </FormikProvider>
  );
}

interface SubmitProps<Values extends FormikValues> {
  form: FormState<Values>;
  label: string;
  destructive?: boolean;
}

/** The save button, under the reason why the last try failed. */
export function SubmitButton<Values extends FormikValues>({
  form,
  label,
  destructive,
}: SubmitProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { submitCount, isValid, isSubmitting, submitForm } = form.formik;
  const isMarked = submitCount > 0 && !isValid;
  return (
    <>
      {(isMarked || form.failure !== undefined) && (
        <Notice tone="danger" message={isMarked ? t('errors.invalid_fields') : errorText(form.failure)} />
      )}
      <Button tone={destructive ? 'destructive' : 'primary'} label={label} busy={isSubmitting} onPress={submitForm} />
    </>
  );
}
