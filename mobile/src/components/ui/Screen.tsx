import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnection } from '../../store/connection.store';
import { Header } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { ScrollArea } from './ScrollArea';

/** In a browser, a page of plain text can be scrolled by keyboard only if it takes the focus. */
const KEYBOARD_SCROLLING = Platform.OS === 'web' ? 0 : undefined;

interface Props {
  title: string;
  subtitle?: string;
  /** Inside the blue header, under the title: a pill switcher or a search bar. */
  headerContent?: ReactNode;
  /** False when the children scroll by themselves, as a `List` or a map does. */
  scrolls?: boolean;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
}

/** The frame of every screen: header with the emergency button, offline banner, safe areas and keyboard. */
export function Screen({
  title,
  subtitle,
  headerContent,
  scrolls = true,
  footer,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  const offline = useConnection((connection) => connection.offline);
  useFocusEffect(useCallback(() => navigation.setOptions({ title }), [navigation, title]));
  return (
    // Android draws edge to edge, so it does not resize for the keyboard. The offset lets it cover the bottom inset.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={isTab ? 0 : -bottom} className="flex-1 bg-page">
      <Header title={title} subtitle={subtitle} hasBack={!isTab}>
        {headerContent}
      </Header>
      {offline && <OfflineBanner />}
      {scrolls ? (
        <ScrollArea tabIndex={KEYBOARD_SCROLLING} className="flex-1" contentContainerClassName="gap-4 p-4 pb-8">
          {children}
        </ScrollArea>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? (
        <View className="gap-2 rounded-t-panel border border-b-0 border-line bg-card p-3">{footer}</View>
      ) : null}
      {!isTab && <View className={footer ? 'bg-card' : 'bg-page'} style={{ height: bottom }} />}
    </KeyboardAvoidingView>
  );
}
