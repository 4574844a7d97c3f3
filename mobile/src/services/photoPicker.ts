import { PHOTO_LONGEST_SIDE } from '@delta/shared/schemas/files';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { RequestError } from './RequestError';

export type PhotoSource = 'library' | 'camera';

const JPEG_QUALITY = 0.8;

/** The addresses of what the user chose; none if they backed out. The system's photo picker needs no permission. */
export async function openPicker(source: PhotoSource, max: number): Promise<string[]> {
  if (source === 'library') {
    const options = { allowsMultipleSelection: max > 1, selectionLimit: max, orderedSelection: true };
    return urisIn(await ImagePicker.launchImageLibraryAsync(options));
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) throw new RequestError('camera_denied');
  return urisIn(await ImagePicker.launchCameraAsync());
}

/** What the user chose in a picker during which Android killed the app. It is handed over once. */
export async function interruptedPick(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? urisIn(result) : [];
}

/** Makes a temporary JPEG, upright and at most 1600 px long, of any image that the device can read. */
export async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Measured once decoded: a picker may report the size from before the photo was turned upright.
  let image = await context.renderAsync();
  const scale = PHOTO_LONGEST_SIDE / Math.max(image.width, image.height);
  if (scale < 1) {
    const size = { width: Math.round(image.width * scale) || 1, height: Math.round(image.height * scale) || 1 };
    image.release();
    image = await context.resize(size).renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return saved.uri;
}

function urisIn({ assets }: ImagePicker.ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}
