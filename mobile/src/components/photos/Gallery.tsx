import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Accent } from '../../theme/tokens';
import { Photo } from '../ui/Photo';
import { HAS_MOUSE } from '../ui/pointer';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  urls: readonly string[];
  icon: LucideIcon;
  accent?: Accent;
  /** What the photos show. */
  label: string;
}

/** Photos to swipe through. A tap opens them full screen, where they zoom. */
export function Gallery({ urls, icon, accent, label }: Props): ReactElement {
  const { t } = useTranslation();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [shown, setShown] = useState(0);
  const [opened, setOpened] = useState<number>();
  if (!urls.length) return <Photo url={null} icon={icon} accent={accent} className="h-32 rounded-panel" />;
  return (
    <View
      className="aspect-[4/3] w-full overflow-hidden rounded-panel bg-card sm:aspect-[16/9]"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={HAS_MOUSE}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / Math.max(1, width)))}
      >
        {urls.map((url, index) => (
          <Touchable
            key={`${index}${url}`}
            aria-label={t('photos.open', { label, number: index + 1, total: urls.length })}
            onPress={() => setOpened(index)}
            style={{ width, height }}
          >
            {/* Only the photo in view and its neighbours are downloaded. */}
            <Photo
              url={Math.abs(index - shown) <= 1 ? url : null}
              size="full"
              {...{ icon, accent }}
              className="flex-1"
            />
          </Touchable>
        ))}
      </ScrollView>
      {urls.length > 1 && (
        <View
          aria-hidden
          className="pointer-events-none absolute bottom-3 right-3 rounded-full bg-black/70 px-2.5 py-1"
        >
          <Text variant="label" className="text-xs text-on-header">{`${shown + 1} / ${urls.length}`}</Text>
        </View>
      )}
      {opened !== undefined && <PhotoViewer {...{ urls, label }} first={opened} onClose={() => setOpened(undefined)} />}
    </View>
  );
}
