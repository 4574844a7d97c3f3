import { displayPhone } from '@delta/shared/rules/phones';
import type { EmergencyContact } from '@delta/shared/schemas/emergency';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/format';
import { callPhone } from '../../services/contact.service';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CallCard } from './CallCard';
import { contactLooks } from './contactLooks';

/** One emergency number. The first of the sheet is drawn large and red. */
export function EmergencyCall({ contact, isFirst }: { contact: EmergencyContact; isFirst?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { icon, name, note } = contactLooks(contact, useFormat().language);
  const { phone } = contact;
  const number = displayPhone(phone);
  const spokenLabel = t('emergency.callNumber', { name, number });
  if (!isFirst)
    return <CallCard accent="red" title={dotted(name, number)} subtitle={note} {...{ icon, phone, spokenLabel }} />;
  return (
    <Touchable
      aria-label={`${spokenLabel}. ${t('emergency.vhf')}`}
      onPress={() => callPhone(phone)}
      className="min-h-24 flex-row flex-wrap content-center items-center gap-x-3 gap-y-1 rounded-panel bg-emergency p-4"
    >
      <Icon icon={PhoneCall} color="on-header" size={30} />
      <View className="min-w-32 flex-1">
        <Text capped variant="title" className="text-on-header">
          {name}
        </Text>
        <Text capped variant="detail" className="text-on-header">
          {dotted(t('emergency.vhf'), note)}
        </Text>
      </View>
      <Text capped variant={number.length > 4 ? 'title' : 'display'} className="shrink text-on-header">
        {number}
      </Text>
    </Touchable>
  );
}
