import { useNavigation } from '@react-navigation/native';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { preferences } from '../../store/preferences.store';
import { LinkCard } from './LinkCard';

export function DockCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dock = preferences.useValue((chosen) => chosen.dock);
  return (
    <LinkCard
      icon={MapPinHouse}
      accent="teal"
      title={t(dock ? 'dock.title' : 'dock.set')}
      subtitle={dock?.name ?? t('dock.purpose')}
      onPress={() => navigation.navigate('MyDock')}
    />
  );
}
