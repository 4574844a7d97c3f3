import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Dimensions, Platform, ScrollView, StyleSheet, TextInput } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { TextBox } from '../src/components/form/TextField';
import { DeltaMap } from '../src/components/map/DeltaMap.tsx';
import { ScrollArea } from '../src/components/ui/ScrollArea';
import { Sheet } from '../src/components/ui/Sheet';
import '../src/i18n';

// The preset's stand-in leaves out how a field and its native view agree on the text.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('../src/components/map/LeafletMap', () => ({ __esModule: true, default: () => null }));

const IS_IOS = Platform.OS === 'ios';
const INSETS = { top: 48, bottom: 24, left: 0, right: 0 };
const KEYBOARD_HEIGHT = 320;

const show = (content) =>
  render(
    <PaperProvider>
      <SafeAreaInsetsContext value={INSETS}>{content}</SafeAreaInsetsContext>
    </PaperProvider>,
  );
const emit = (names, event) => act(async () => names.forEach((name) => DeviceEventEmitter.emit(name, event)));
/** Android reports the height less its navigation bar, and only once the keyboard is there. */
const openKeyboard = () =>
  emit([...(IS_IOS ? ['keyboardWillShow'] : []), 'keyboardDidShow'], {
    endCoordinates: { height: IS_IOS ? KEYBOARD_HEIGHT : KEYBOARD_HEIGHT - INSETS.bottom },
  });
const closeKeyboard = () => emit([...(IS_IOS ? ['keyboardWillHide'] : []), 'keyboardDidHide'], {});

afterEach(async () => {
  await closeKeyboard();
  jest.restoreAllMocks();
});

describe('a sheet', () => {
  const gapUnder = () =>
    INSETS.bottom + StyleSheet.flatten(screen.getByTestId('modal-wrapper').props.style).paddingBottom;
  const tallest = () => screen.getByLabelText('Filtros').props.style.maxHeight;

  test('stands on the keyboard, and fits between it and the status bar', async () => {
    show(<Sheet title="Filtros" />);

    await openKeyboard();
    expect(gapUnder()).toBe(KEYBOARD_HEIGHT);
    expect(tallest()).toBeLessThan(Dimensions.get('window').height - INSETS.top - KEYBOARD_HEIGHT);

    await closeKeyboard();
    expect(gapUnder()).toBe(INSETS.bottom);
  });

  test('clears a keyboard that was open before it', async () => {
    await openKeyboard();
    show(<Sheet title="Filtros" />);

    expect(gapUnder()).toBe(KEYBOARD_HEIGHT);
  });

  test('never sends a field its old text back, unless the change is refused', async () => {
    const { Commands } = IS_IOS
      ? require('react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent')
      : require('react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent');
    const setText = jest.spyOn(Commands, 'setTextAndSelection').mockImplementation(() => {});
    function NameEditor() {
      const [name, setName] = useState('An');
      return (
        <Sheet title="Perfil">
          <TextBox label="Nombre" value={name} onChangeText={(text) => setName(text.replace('!', ''))} />
        </Sheet>
      );
    }
    show(<NameEditor />);
    const type = (text, eventCount) =>
      fireEvent(screen.getByLabelText('Nombre'), 'change', { nativeEvent: { text, eventCount } });

    type('Ana', 1);
    expect(setText).not.toHaveBeenCalled();

    type('Ana!', 2);
    expect(setText.mock.calls.map(([, , text]) => text)).toEqual(['Ana']);
  });
});

describe('a scrolling form', () => {
  const scroller = () => screen.UNSAFE_getByType(ScrollView);

  test.each([
    ['scrolls to a field that the keyboard has covered', { top: 700, height: 48 }, [{ y: 480 }]],
    ['keeps the start of a field that is too tall to fit', { top: 700, height: 400 }, [{ y: 668 }]],
    ['stays still for a field that is in view', { top: 250, height: 48 }, []],
  ])('%s', (_, { top, height }, scrolls) => {
    show(<ScrollArea />);
    const { props, instance } = scroller();
    props.innerViewRef.current = {};
    instance.scrollTo.mockClear();
    jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValue({ measureLayout: (_content, answer) => answer(0, top, 300, height) });

    fireEvent.scroll(scroller(), { nativeEvent: { contentOffset: { y: 200 } } });
    fireEvent(scroller(), 'layout', { nativeEvent: { layout: { height: 300 } } });

    expect(instance.scrollTo.mock.calls.flat()).toEqual(scrolls);
  });

  test('leaves a drag to its map on iOS, where it would otherwise take it', async () => {
    show(
      <ScrollArea>
        <DeltaMap pins={[]} />
      </ScrollArea>,
    );
    const map = await screen.findByLabelText('Mapa del Delta');

    fireEvent(map, 'touchStart');
    expect(scroller().props.scrollEnabled).toBe(!IS_IOS);

    fireEvent(map, 'touchEnd');
    expect(scroller().props.scrollEnabled).toBe(true);
  });
});
