import type { PhotoSize } from '@delta/shared/schemas/files';
import { Image, type ImageProps } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SERVER_URL } from '../../services/serverAddress';
import { classes } from '../../theme/classes';
import type { Accent } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';

interface Props {
  /** A path on our server, or the address of a file on the device. */
  url: string | null | undefined;
  size?: PhotoSize;
  /** Drawn until the photo arrives, and when there is none. */
  icon: LucideIcon;
  accent?: Accent;
  label?: string;
  className?: string;
}

function photoAddress(url: string, size: PhotoSize): string {
  return url.startsWith('/api/') ? `${SERVER_URL}${url}${size === 'card' ? '?size=card' : ''}` : url;
}

/** A file on the device may be private, and a copy in the image cache would outlast its account. */
export function photoSource(url: string, size: PhotoSize): Pick<ImageProps, 'source' | 'cachePolicy'> {
  return { source: photoAddress(url, size), cachePolicy: url.startsWith('file:') ? 'none' : 'disk' };
}

export function Photo({ url, size = 'card', icon, accent = 'blue', label = '', className }: Props): ReactElement {
  const color = useTheme().accent(accent);
  return (
    <View className={classes('items-center justify-center overflow-hidden', className)}>
      <LinearGradient colors={[`${color}1F`, `${color}4D`]} style={StyleSheet.absoluteFill} />
      <Icon icon={icon} accent={accent} size={44} />
      {/* The key keeps a recycled card from showing its previous item's photo. */}
      {url ? (
        <Image key={url} {...photoSource(url, size)} accessibilityLabel={label} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}
