import { holderOfNumber, namesakeOf } from '@delta/shared/rules/lookalikes';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../hooks/useApi';
import { useCatalog } from '../../store/catalog.store';
import { useFormField } from '../form/FieldFrame';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';

interface Props {
  field: 'name' | 'phone' | 'messageNumber';
  /** The business being edited, which is no lookalike of itself. */
  ownId: string | undefined;
}

/** Points at a public business, or one of the user's own, that has the field's value. It never stops a save. */
export function LookalikeWarning({ field, ownId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const typed = useDeferredValue(useFormField<string>(field).value);
  const catalog = useCatalog();
  const own = useApiList('myBusinesses', { query: {} }).items;
  const lookalike = useMemo(() => {
    const known = [...catalog.businesses.all(), ...(own ?? [])].filter(({ id }) => id !== ownId);
    return field === 'name' ? namesakeOf(typed, known) : holderOfNumber(typed, known);
  }, [catalog, own, ownId, field, typed]);
  if (!lookalike) return null;
  const { id, name } = lookalike;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      message={t(field === 'name' ? 'businessEditor.sameName' : 'businessEditor.samePhone', { name })}
    >
      <Button
        compact
        tone="tinted"
        label={t('businessEditor.seeExisting')}
        onPress={() => navigation.navigate('Business', { id })}
      />
    </Notice>
  );
}
