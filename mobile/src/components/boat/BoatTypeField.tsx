import { BOAT_TYPES } from '@delta/shared/schemas/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '../form/ChoiceField';
import { useFormField } from '../form/FieldFrame';
import { TextField } from '../form/TextField';

const OTHER = 'other';

/** One of the usual types, or any other in the user's own words. */
export function BoatTypeField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useFormField<string>(name);
  const [choseOther, setChoseOther] = useState(false);
  const isOther = choseOther || (value !== '' && !BOAT_TYPES.some((type) => type === value));
  function choose(type: string): void {
    if (type === OTHER && isOther) return;
    setChoseOther(type === OTHER);
    onChange(type === OTHER ? '' : type);
  }
  const options = [
    ...BOAT_TYPES.map((type) => ({ value: type, label: t(`boatType.${type}`) })),
    { value: OTHER, label: t('boatEditor.otherType') },
  ];
  return (
    <>
      <Choice label={t('boatEditor.type')} options={options} value={isOther ? OTHER : value} onChange={choose} />
      {isOther && <TextField name={name} label={t('boatEditor.typeName')} onFocus={() => setChoseOther(true)} />}
    </>
  );
}
