import { NavigationContainerRefContext, NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardLift } from '../../hooks/useKeyboardLift';
import { IconButton } from './Button';
import { ScrollArea } from './ScrollArea';
import { SosButton } from './SosButton';
import { Text } from './Text';

const MARGIN = 8;
const TALLEST_SHARE = 0.88;

interface Props {
  title: string;
  onClose(): void;
  footer?: ReactNode;
}

/** A panel over the screen, shown while it is mounted and its screen is on top. */
export function Sheet({ title, onClose, footer, children }: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslation();
  // Paper's portal draws outside the navigator, so the navigation contexts are carried over by hand.
  const container = useContext(NavigationContainerRefContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const [covered, setCovered] = useState(false);
  useEffect(() => navigation?.addListener('blur', () => setCovered(true)), [navigation]);
  useEffect(() => navigation?.addListener('focus', () => setCovered(false)), [navigation]);
  // The field that had the keyboard is now behind the panel.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  const lift = useKeyboardLift();
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom;
  // In points: on iOS Paper would take a percentage of the panel's own height.
  const maxHeight = Math.min(room * TALLEST_SHARE, room - lift - 2 * MARGIN);
  return (
    <Portal>
      <Modal
        visible={!covered}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.cancel')}
        style={{ justifyContent: 'flex-end', paddingBottom: lift }}
        contentContainerStyle={{ margin: MARGIN, borderRadius: 24 }}
      >
        <View style={{ maxHeight }} role="dialog" aria-label={title} className="rounded-header bg-page">
          <View className="flex-row items-center gap-2 p-4 pb-2">
            <Text variant="heading" role="heading" aria-level={2} capped className="flex-1">
              {title}
            </Text>
            {/* The panel covers the header's own button, and help must stay two taps away. */}
            {navigation && route?.name !== 'Emergency' && (
              <SosButton onPress={() => navigation.navigate('Emergency')} />
            )}
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          <NavigationContainerRefContext value={container}>
            <NavigationContext value={navigation}>
              <NavigationRouteContext value={route}>
                <ScrollArea contentContainerClassName="gap-4 px-4 pb-4">{children}</ScrollArea>
                {footer ? <View className="gap-2 p-4 pt-2">{footer}</View> : null}
              </NavigationRouteContext>
            </NavigationContext>
          </NavigationContainerRefContext>
        </View>
      </Modal>
    </Portal>
  );
}
