import { useEffect, useEffectEvent, useState } from 'react';
import { holdFile } from '../services/documentSync.service';
import { heldPhotoUri, isHeld, type FormPhoto } from '../services/photos.service';
import { boatPhotoFile, localUri } from '../services/privateFiles.service';
import { useConnection } from '../store/connection.store';
import { useUser } from '../store/session.store';

interface LocalFile {
  /** Its address on the device. */
  uri?: string;
  error?: unknown;
  refresh(): void;
}

export function useDocumentFile(id: string): LocalFile {
  return useLocalFile(id, (userId) => holdFile(userId, id));
}

/** An image view cannot send the token, so a private photo is shown from the device's own copy. */
export function usePrivatePhotoUri(photo: FormPhoto | undefined): string | undefined {
  return useLocalFile(photo?.id, async (userId) => {
    if (!photo) return undefined;
    return isHeld(photo) ? heldPhotoUri(photo) : localUri(boatPhotoFile(userId, photo.url));
  }).uri;
}

/** Looks again when the connection comes back. */
function useLocalFile(id: string | undefined, find: (userId: string) => Promise<string | undefined>): LocalFile {
  const userId = useUser()?.id;
  const offline = useConnection((connection) => connection.offline);
  const [attempt, setAttempt] = useState(0);
  const [found, setFound] = useState<{ id: string; uri?: string; error?: unknown }>();
  const look = useEffectEvent(find);
  useEffect(() => {
    if (!id || !userId) return undefined;
    let isWanted = true;
    look(userId).then(
      (uri) => isWanted && setFound({ id, uri }),
      (error: unknown) => isWanted && setFound({ id, error }),
    );
    return () => void (isWanted = false);
  }, [id, userId, offline, attempt]);
  const { uri, error } = found && found.id === id ? found : { uri: undefined, error: undefined };
  return { uri, error, refresh: () => setAttempt(attempt + 1) };
}
