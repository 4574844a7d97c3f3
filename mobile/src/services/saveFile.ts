import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = (): Directory => new Directory(Paths.cache, 'saved');

/** Hands a text file to the user: through the share sheet on a phone, as a download in a browser. */
export async function saveFile(name: string, text: string, mimeType: string): Promise<void> {
  const file = new File(folder(), name);
  file.create({ overwrite: true, intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** The copies outlive the share sheet, since the receiving app may read them later, but not the account. */
export async function eraseSavedFiles(): Promise<void> {
  const saved = folder();
  if (saved.exists) saved.delete();
}
