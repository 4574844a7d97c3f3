import type { Shortcut } from '@delta/shared/rules/tailoring';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Store from 'lucide-react-native/icons/store';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTailoring } from '../../hooks/useTailoring';
import type { TabName } from '../../navigation/screens';
import { ACCENTS, type Accent } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Target = { tab: TabName } | { screen: 'Rentals' | 'Places' | 'MyBoat' };

const TILES: Record<Shortcut, { icon: LucideIcon; accent: Accent; target: Target }> = {
  services: { icon: Wrench, accent: 'green', target: { tab: 'Directory' } },
  market: { icon: Store, accent: 'amber', target: { tab: 'Market' } },
  rentals: { icon: KeyRound, accent: 'violet', target: { screen: 'Rentals' } },
  places: { icon: MapPin, accent: 'pink', target: { screen: 'Places' } },
  trips: { icon: Route, accent: 'blue', target: { tab: 'Trips' } },
  boat: { icon: Sailboat, accent: 'teal', target: { screen: 'MyBoat' } },
};

const SQUARE = { width: 56, height: 56, borderRadius: 18, alignItems: 'center', justifyContent: 'center' } as const;

/** The six sections, in the audience's order. */
export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = (target: Target): void =>
    'tab' in target
      ? navigation.navigate('Tabs', { screen: target.tab }, { pop: true })
      : navigation.navigate(target.screen);
  return (
    <View role="navigation" aria-label={t('search.sections')} className="flex-row flex-wrap gap-y-3">
      {useTailoring().shortcuts.map((name) => {
        const { icon, accent, target } = TILES[name];
        return (
          <Touchable key={name} onPress={() => open(target)} className="w-1/3 items-center gap-1.5">
            <LinearGradient
              colors={[ACCENTS[accent].bright, ACCENTS[accent].light]}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 1 }}
              style={SQUARE}
            >
              <Icon icon={icon} color="on-header" size={26} />
            </LinearGradient>
            <Text variant="label" capped className="text-center">
              {t(`home.shortcut.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
