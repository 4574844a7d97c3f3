/** Some browsers start reading the file only once the user has said where it goes. */
const KEPT_MS = 60_000;

export async function saveFile(name: string, text: string, mimeType: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_MS);
}

/** A download leaves no copy with the app. */
export async function eraseSavedFiles(): Promise<void> {}
