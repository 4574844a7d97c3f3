import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactElement } from 'react';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { RowContent, type RowContentProps } from '../ui/RowContent';
import { Touchable } from '../ui/Touchable';

interface Props extends RowContentProps {
  onPress(): void;
}

/** A step to take or a page to read. With no coloured edge, it reads as lighter than a record's card. */
export function LinkCard({ onPress, ...content }: PropsWithChildren<Props>): ReactElement {
  return (
    <Card className="p-0">
      <Touchable onPress={() => onPress()} className="flex-row items-center gap-3 p-3">
        <RowContent {...content} />
        <Icon icon={ChevronRight} color="muted" />
      </Touchable>
    </Card>
  );
}
