import Phone from 'lucide-react-native/icons/phone';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { callPhone } from '../../services/contact.service';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { RowContent, type RowContentProps } from '../ui/RowContent';
import { Touchable } from '../ui/Touchable';

interface Props extends RowContentProps {
  phone: string;
  spokenLabel: string;
}

/** A card that dials wherever it is tapped, for wet hands. */
export function CallCard({ phone, spokenLabel, ...content }: PropsWithChildren<Props>): ReactElement {
  return (
    <Card accent={content.accent} className="p-0">
      <Touchable aria-label={spokenLabel} onPress={() => callPhone(phone)} className="flex-row items-center gap-3 p-3">
        <RowContent {...content} />
        <View className="h-11 w-11 items-center justify-center rounded-full bg-tint">
          <Icon icon={Phone} />
        </View>
      </Touchable>
    </Card>
  );
}
