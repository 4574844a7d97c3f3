import type { Contacts } from '@delta/shared/schemas/fields';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { callPhone, openWhatsApp, writeEmail } from '../../services/contact.service';
import { Button, IconButton } from '../ui/Button';

interface Props {
  contacts: Contacts;
  subject: string;
  /** Opens the message, and says where the person found them. */
  firstLine: string;
}

/** One button for each contact field that is filled. */
export function ContactButtons({ contacts: { phone, messageNumber, email }, subject, firstLine }: Props): ReactElement {
  const { t } = useTranslation();
  const buttons = [
    phone && { icon: Phone, label: t('contact.call'), onPress: () => callPhone(phone) },
    messageNumber && {
      icon: MessageCircle,
      label: t('contact.message'),
      onPress: () => openWhatsApp(messageNumber, firstLine),
    },
    email && { icon: Mail, label: t('contact.email'), onPress: () => writeEmail(email, subject, firstLine) },
  ].flatMap((button) => button || []);
  return (
    <View className="flex-row flex-wrap gap-2">
      {buttons.map((button, index) => (
        <Button
          key={button.label}
          compact
          capped
          tone={index ? 'tinted' : 'primary'}
          className="min-h-12 grow gap-1.5 px-1.5"
          {...button}
        />
      ))}
    </View>
  );
}

export function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon={Phone} label={t('contact.callName', { name })} onPress={() => callPhone(phone)} />;
}
