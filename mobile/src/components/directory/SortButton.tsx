import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { askForLocation } from '../../services/location.service';
import { useLocationPermission } from '../../store/location.store';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  byDistance: boolean;
  hasPosition: boolean;
  onChange(byDistance: boolean): void;
}

/** Switches between the two orders. Without a position there is only one, and at most an offer to get it. */
export function SortButton({ byDistance, hasPosition, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const permission = useLocationPermission();
  if (hasPosition) {
    const label = t(byDistance ? 'directory.sort.distance' : 'directory.sort.rating');
    return (
      <Button
        compact
        tone="tinted"
        icon={ArrowUpDown}
        label={label}
        spokenLabel={t('directory.changeSort', { sort: label })}
        onPress={() => onChange(!byDistance)}
      />
    );
  }
  if (permission !== 'unasked') return <Text variant="detail">{t('directory.sort.rating')}</Text>;
  function locate(): void {
    onChange(true);
    void askForLocation();
  }
  return <Button compact tone="tinted" icon={LocateFixed} label={t('directory.useLocation')} onPress={locate} />;
}
