import type { LucideIcon } from 'lucide-react-native';
import Phone from 'lucide-react-native/icons/phone';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { callPhone } from '../../services/contact.service';
import type { Accent } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon, IconSquare } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  icon: LucideIcon;
  accent: Accent;
  title: string;
  subtitle: string | null;
  phone: string;
  spokenLabel: string;
}

/** A card that dials wherever it is tapped, for wet hands. */
export function CallCard(props: PropsWithChildren<Props>): ReactElement {
  const { icon, accent, title, subtitle, phone, spokenLabel, children } = props;
  return (
    <Card accent={accent} className="p-0">
      <Touchable aria-label={spokenLabel} onPress={() => callPhone(phone)} className="flex-row items-center gap-3 p-3">
        <IconSquare icon={icon} accent={accent} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
          {children}
        </View>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-tint">
          <Icon icon={Phone} />
        </View>
      </Touchable>
    </Card>
  );
}
