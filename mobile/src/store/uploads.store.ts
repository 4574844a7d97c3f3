import { create } from 'zustand';

export type Upload =
  { state: 'sending'; share: number } | { state: 'sent'; url: string } | { state: 'failed'; error: unknown };

/** How the upload of each photo on the device is going, by the photo's id. */
export const useUploads = create<Record<string, Upload | undefined>>(() => ({}));

export function setUpload(id: string, upload: Upload | undefined): void {
  useUploads.setState({ [id]: upload });
}
