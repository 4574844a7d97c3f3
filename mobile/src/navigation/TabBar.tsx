import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { classes } from '../theme/classes';
import type { TabName } from './screens';

const ICONS = { Home: House, Directory: Wrench, Market: Store, Trips: Route, Profile: User };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View role="tablist" className="flex-row border-t border-line bg-card" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => (
        <Tab key={route.key} route={route} navigation={navigation} selected={index === state.index} />
      ))}
    </View>
  );
}

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  route: BottomTabBarProps['state']['routes'][number];
  selected: boolean;
}

// The navigator draws its bar three times for each change of tab.
const Tab = memo(function Tab({ route, navigation, selected }: TabProps): ReactElement {
  const { t } = useTranslation();
  const name = route.name as TabName;
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={() => navigation.navigate(name, route.params)}
      className="min-h-16 flex-1 items-center justify-center gap-1"
    >
      <Icon icon={ICONS[name]} color={selected ? 'primary' : 'muted'} size={22} />
      {/* Five labels share the width, so like the system's own tab bars they do not grow with the text size. */}
      <Text
        variant="caption"
        allowFontScaling={false}
        className={classes('text-[12px] leading-[16px]', selected && 'font-strong text-primary')}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
});
