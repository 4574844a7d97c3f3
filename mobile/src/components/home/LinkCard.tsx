import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { Accent } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon, IconSquare } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  icon: LucideIcon;
  accent: Accent;
  title: string;
  subtitle?: string;
  onPress(): void;
}

/** A step to take or a page to read. With no coloured edge, it reads as lighter than a record's card. */
export function LinkCard({ icon, accent, title, subtitle, onPress, children }: PropsWithChildren<Props>): ReactElement {
  return (
    <Card className="p-0">
      <Touchable onPress={() => onPress()} className="flex-row items-center gap-3 p-3">
        <IconSquare icon={icon} accent={accent} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
          {children}
        </View>
        <Icon icon={ChevronRight} color="muted" />
      </Touchable>
    </Card>
  );
}
