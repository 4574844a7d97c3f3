import { displayPhone } from '@delta/shared/rules/phones';
import type { Whereabouts } from '@delta/shared/rules/position';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { writtenPosition } from '../../i18n/positionWording';
import { callPhone, writeSms } from '../../services/contact.service';
import { RequestError } from '../../services/RequestError';
import { setShoreContact, shoreContactSchema, useShoreContact, type ShoreContact } from '../../store/emergency.store';
import { Form, SubmitButton } from '../form/Form';
import { TextField } from '../form/TextField';
import { Button, IconButton } from '../ui/Button';
import { Card, RowCard } from '../ui/Card';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function ShoreContactCard({ whereabouts }: { whereabouts: Whereabouts | null }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const contact = useShoreContact();
  const [isEditing, setEditing] = useState(false);
  const message = (): string =>
    `${t('shore.needHelp')} ${whereabouts ? writtenPosition(whereabouts, language) : t('shore.noPosition')}`;
  return (
    <Section title={t('shore.title')} accent="teal">
      {isEditing ? (
        <ShoreContactForm contact={contact} onDone={() => setEditing(false)} />
      ) : contact ? (
        <RowCard
          icon={UserRound}
          accent="teal"
          title={contact.name}
          subtitle={displayPhone(contact.phone)}
          trailing={<IconButton icon={Pencil} tone="plain" label={t('shore.edit')} onPress={() => setEditing(true)} />}
          footer={
            <View className="flex-row flex-wrap gap-2">
              <Button
                className="grow"
                icon={Phone}
                label={t('contact.call')}
                spokenLabel={t('contact.callName', { name: contact.name })}
                onPress={() => callPhone(contact.phone)}
              />
              <Button
                className="grow"
                tone="tinted"
                icon={MessageSquare}
                label={t('shore.text')}
                onPress={() => writeSms(contact.phone, message())}
              />
            </View>
          }
        />
      ) : (
        <Button tone="dashed" icon={Plus} label={t('shore.add')} onPress={() => setEditing(true)} />
      )}
    </Section>
  );
}

/** In place rather than in a panel, so that the emergency numbers are never covered. */
function ShoreContactForm({ contact, onDone }: { contact: ShoreContact | null; onDone(): void }): ReactElement {
  const { t } = useTranslation();
  async function keep(chosen: ShoreContact | null): Promise<void> {
    if (!(await setShoreContact(chosen))) throw new RequestError('storage_full');
    onDone();
  }
  const [remove] = useAction(() => keep(null));
  const form = useForm({
    schema: shoreContactSchema,
    initialValues: contact ?? { name: '', phone: '' },
    onSubmit: keep,
  });
  return (
    <Card>
      <Text variant="detail">{t('shore.private')}</Text>
      <Form form={form}>
        <TextField name="name" label={t('shore.name')} autoCapitalize="words" />
        <TextField name="phone" kind="phone" label={t('emergency.phone')} />
      </Form>
      <SubmitButton form={form} label={t('common.save')} />
      <View className="flex-row flex-wrap gap-2">
        <Button compact tone="plain" className="grow" label={t('common.cancel')} onPress={onDone} />
        {contact && <Button compact tone="destructive" className="grow" label={t('common.clear')} onPress={remove} />}
      </View>
    </Card>
  );
}
