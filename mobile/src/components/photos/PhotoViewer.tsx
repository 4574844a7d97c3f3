import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, View, type ImageStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/Button';
import { photoSource } from '../ui/Photo';
import { Text } from '../ui/Text';
import { PhotoZoom } from './PhotoZoom';

/**
 * A photo is decoded at the size of its view, so this one is twice the frame and drawn at half, which leaves detail to
 * zoom into. Decoding it whole would crash Android on a 50-megapixel document.
 */
const DOUBLE_DETAIL: ImageStyle = {
  position: 'absolute',
  top: '-50%',
  left: '-50%',
  width: '200%',
  height: '200%',
  transform: [{ scale: 0.5 }],
};

interface Props {
  urls: readonly string[];
  first: number;
  label: string;
  onClose(): void;
}

/** Full-screen photos. Every gesture has a button too. */
export function PhotoViewer({ urls, first, label, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(first);
  const turn = (step: number): void => setIndex((current) => (current + step + urls.length) % urls.length);
  const [zoom] = useState(() => new PhotoZoom(turn));
  useEffect(() => zoom.reset(), [zoom, index]);
  const position = t('photos.numbered', { number: index + 1, total: urls.length });
  return (
    <Modal
      aria-label={label}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="flex-row items-center justify-between gap-2 p-3">
          <Text variant="label" aria-live="polite" className="flex-1 text-white">
            {position}
          </Text>
          <IconButton tone="glass" icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        <View
          className="flex-1 overflow-hidden web:touch-none web:select-none"
          onLayout={({ nativeEvent }) => zoom.setFrame(nativeEvent.layout)}
          {...zoom.handlers}
        >
          <Animated.View style={{ flex: 1, pointerEvents: 'none', transform: zoom.transform }}>
            <Image
              key={index}
              {...photoSource(urls[index] ?? '', 'full')}
              contentFit="contain"
              accessibilityLabel={`${label}. ${position}`}
              style={DOUBLE_DETAIL}
            />
          </Animated.View>
        </View>
        <View className="flex-row justify-center gap-6 p-3">
          {urls.length > 1 && (
            <IconButton tone="glass" icon={ChevronLeft} label={t('photos.previous')} onPress={() => turn(-1)} />
          )}
          <IconButton tone="glass" icon={ZoomIn} label={t('photos.zoom')} onPress={() => zoom.toggle()} />
          {urls.length > 1 && (
            <IconButton tone="glass" icon={ChevronRight} label={t('photos.next')} onPress={() => turn(1)} />
          )}
        </View>
      </View>
    </Modal>
  );
}
