import { NavigationContainerRefContext, NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { IconButton } from './Button';
import { SosButton } from './SosButton';
import { Text } from './Text';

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
  return (
    <Portal>
      <Modal
        visible={!covered}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.cancel')}
        style={{ justifyContent: 'flex-end' }}
        contentContainerStyle={{ maxHeight: '88%', margin: 8, borderRadius: 24 }}
      >
        <KeyboardAvoidingView
          behavior="padding"
          role="dialog"
          aria-label={title}
          className="shrink rounded-header bg-page"
        >
          <View className="flex-row items-center gap-2 p-4 pb-2">
            <Text variant="heading" role="heading" aria-level={2} className="flex-1">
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
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-4 pb-4">
                  {children}
                </ScrollView>
                {footer ? <View className="gap-2 p-4 pt-2">{footer}</View> : null}
              </NavigationRouteContext>
            </NavigationContext>
          </NavigationContainerRefContext>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}
