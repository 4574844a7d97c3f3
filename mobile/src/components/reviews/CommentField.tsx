import { MAX_COMMENT_LENGTH } from '@delta/shared/schemas/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../form/FieldFrame';
import { TextField } from '../form/TextField';

/** The form's `comment`, with its count. A pasted text that is too long is refused rather than cut. */
export function CommentField({ label, placeholder }: { label: string; placeholder?: string }): ReactElement {
  const { t } = useTranslation();
  const { length } = useFormField<string>('comment').value;
  const hint = t('reviews.length', { length, max: MAX_COMMENT_LENGTH });
  return <TextField name="comment" multiline {...{ label, placeholder, hint }} />;
}
