import type { BusinessDetail } from '@delta/shared/schemas/business';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusinessDetail } from '../../hooks/useBusinessDetail';
import { Screen } from '../ui/Screen';
import { EmptyState, Pending } from '../ui/States';

interface Props {
  id: string;
  /** Of the screen that stands in for the editor. */
  title: string;
  /** Draws the editor, or nothing if what it should edit is gone. */
  children(business: BusinessDetail): ReactElement | undefined;
}

/** Opens an editor once its business has loaded and proved to be the user's to edit. */
export function EditableBusiness({ id, title, children }: Props): ReactElement {
  const { t } = useTranslation();
  const detail = useBusinessDetail(id);
  const editor = detail.data && detail.canEdit ? children(detail.data) : undefined;
  if (editor) return editor;
  return (
    <Screen title={title}>
      {detail.isAnswered ? (
        <EmptyState icon={ShieldAlert} title={t(detail.canEdit ? 'errors.not_found' : 'errors.not_owner')} />
      ) : (
        <Pending {...detail} />
      )}
    </Screen>
  );
}
