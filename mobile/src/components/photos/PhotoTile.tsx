import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import ImageIcon from 'lucide-react-native/icons/image';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePrivatePhotoUri } from '../../hooks/usePrivateFile';
import { isHeld, uploadPhoto, type FormPhoto } from '../../services/photos.service';
import { useUploads } from '../../store/uploads.store';
import { classes } from '../../theme/classes';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Photo } from '../ui/Photo';
import { Touchable } from '../ui/Touchable';

interface Props {
  photo: FormPhoto;
  isPrivate?: boolean;
  label: string;
  isCover: boolean;
  selected: boolean;
  onPress(): void;
}

/** A photo in a form. A held one starts uploading when shown, so saving seldom has to wait for it. */
export function PhotoTile({ photo, isPrivate, label, isCover, selected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnDevice = isPrivate || isHeld(photo);
  const deviceUri = usePrivatePhotoUri(isOnDevice ? photo : undefined);
  const upload = useUploads((uploads) => uploads[photo.id]);
  useEffect(() => {
    // The reason for a failure reaches the field through the uploads store.
    if (isHeld(photo)) uploadPhoto(photo).catch(() => {});
  }, [photo]);
  const status = upload && upload.state !== 'sent' && t(`photos.${upload.state}`);
  return (
    <Touchable
      aria-label={[label, isCover && t('photos.cover'), status].filter(Boolean).join(', ')}
      aria-expanded={selected}
      onPress={onPress}
      className={classes(
        'h-[88px] w-[88px] overflow-hidden rounded-control border-2',
        selected ? 'border-primary p-0.5' : 'border-line',
      )}
    >
      <Photo url={isOnDevice ? deviceUri : photo.url} icon={ImageIcon} className="flex-1 rounded-xl" />
      {isCover && (
        <View className="absolute left-1 top-1">
          <Badge label={t('photos.cover')} />
        </View>
      )}
      {upload?.state === 'sending' && (
        <View className="absolute inset-x-2 bottom-2 h-2 overflow-hidden rounded-full bg-card">
          <View className="h-2 bg-primary" style={{ width: `${Math.max(5, upload.share * 100)}%` }} />
        </View>
      )}
      {upload?.state === 'failed' && (
        <View className="absolute bottom-1 right-1 rounded-full bg-danger-tint p-1.5">
          <Icon icon={CloudAlert} color="danger" />
        </View>
      )}
    </Touchable>
  );
}
