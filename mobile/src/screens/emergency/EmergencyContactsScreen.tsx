import { displayPhone } from '@delta/shared/rules/phones';
import { EMERGENCY_KINDS, type EmergencyContact } from '@delta/shared/schemas/emergency';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactEditor } from '../../components/emergency/ContactEditor';
import { contactLooks } from '../../components/emergency/contactLooks';
import { Badge } from '../../components/ui/Badge';
import { Button, IconButton } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Pending } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';
import { useApi } from '../../hooks/useApi';
import { useFormat } from '../../hooks/useFormat';
import { api } from '../../services/api';

export default function EmergencyContactsScreen(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const list = useApi('listEmergencyContacts', { query: { includeInactive: true } });
  const contacts = list.data?.items ?? [];
  const [editing, setEditing] = useState<{ contact?: EmergencyContact }>();
  const [swap, isSwapping] = useAction(async (one: EmergencyContact, other: EmergencyContact) => {
    const ids = contacts.map((contact) => (contact === one ? other : contact === other ? one : contact).id);
    await api.orderEmergencyContacts({ body: { ids } });
    await list.refresh();
  });

  function row(contact: EmergencyContact, index: number, group: EmergencyContact[]): ReactElement {
    const { icon, name } = contactLooks(contact, language);
    const arrow = (direction: 'up' | 'down', neighbour: EmergencyContact | undefined): ReactElement => (
      <IconButton
        tone="plain"
        icon={direction === 'up' ? ArrowUp : ArrowDown}
        label={t(`contacts.${direction}`, { name })}
        disabled={!neighbour || isSwapping}
        onPress={() => neighbour && swap(contact, neighbour)}
      />
    );
    return (
      <RowCard
        key={contact.id}
        icon={icon}
        accent={contact.active ? 'red' : 'slate'}
        title={name}
        subtitle={displayPhone(contact.phone)}
        onPress={() => setEditing({ contact })}
        trailing={
          group.length > 1 && (
            <>
              {arrow('up', group[index - 1])}
              {arrow('down', group[index + 1])}
            </>
          )
        }
      >
        {!contact.active && <Badge tone="neutral" label={t('contacts.inactive')} />}
        {!contact.labelEn && <Badge tone="warning" label={t('contacts.noEnglish')} />}
      </RowCard>
    );
  }

  return (
    <Screen
      title={t('contacts.title')}
      footer={<Button icon={Plus} label={t('contacts.add')} onPress={() => setEditing({})} />}
    >
      <Text variant="detail">{t('contacts.intro')}</Text>
      {!list.data && <Pending {...list} />}
      {EMERGENCY_KINDS.map((kind) => {
        const group = contacts.filter((contact) => contact.kind === kind);
        return (
          group.length > 0 && (
            <Section key={kind} title={t(`contacts.kind.${kind}`)} accent="red">
              {group.map(row)}
            </Section>
          )
        );
      })}
      {editing && <ContactEditor contact={editing.contact} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
