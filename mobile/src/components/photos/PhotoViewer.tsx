import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/Button';
import { photoAddress } from '../ui/Photo';
import { Text } from '../ui/Text';
import { PhotoZoom } from './PhotoZoom';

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
              source={photoAddress(urls[index] ?? '', 'full')}
              contentFit="contain"
              allowDownscaling={false}
              accessibilityLabel={`${label}. ${position}`}
              style={StyleSheet.absoluteFill}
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
