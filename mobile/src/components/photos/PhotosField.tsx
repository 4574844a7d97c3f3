import { useRoute } from '@react-navigation/native';
import { getIn, setIn, useFormikContext } from 'formik';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { errorText } from '../../i18n/errorText';
import type { PhotoSource } from '../../services/photoPicker';
import {
  pickPhotos,
  recoverPickedPhotos,
  releasePhotos,
  uploadedUrls,
  type FormPhoto,
} from '../../services/photos.service';
import { useUploads } from '../../store/uploads.store';
import { FieldFrame, useFormField } from '../form/FieldFrame';
import { Notice } from '../ui/Badge';
import { Button, IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PhotoTile } from './PhotoTile';

// A browser's own picker already offers the camera.
const SOURCES: readonly PhotoSource[] = Platform.OS === 'web' ? ['library'] : ['library', 'camera'];
const SOURCE_ICONS: Record<PhotoSource, LucideIcon> = { library: ImagePlus, camera: Camera };

interface Props {
  /** The form value is a `FormPhoto[]`, whose first is the cover. */
  name: string;
  label: string;
  max: number;
  isPrivate?: boolean;
}

export function PhotosField({ name, label, max, isPrivate }: Props): ReactElement {
  const { t } = useTranslation();
  const route = useRoute();
  const { setFormikState } = useFormikContext<object>();
  const { value: photos, onChange, error } = useFormField<FormPhoto[]>(name);
  const [selectedId, setSelectedId] = useState<string>();
  const selected = photos.findIndex((photo) => photo.id === selectedId);
  const failed = useUploads((uploads) =>
    photos.map(({ id }) => uploads[id]).find((upload) => upload?.state === 'failed'),
  );

  const picking = {
    isPrivate,
    target: JSON.stringify([route.name, route.params ?? {}, name]),
    // Photos arrive while the user goes on editing, so each joins the form's latest values.
    onPhoto: (photo: FormPhoto) =>
      setFormikState((state) => {
        const joined = [...(getIn(state.values, name) as FormPhoto[]), photo].slice(0, max);
        return { ...state, values: setIn(state.values, name, joined) };
      }),
  };
  const [pick, isPicking] = useAction((source: PhotoSource) =>
    pickPhotos({ ...picking, source, max: max - photos.length }),
  );
  const [retry] = useAction(() => uploadedUrls(photos));
  const recover = useEffectEvent(() => recoverPickedPhotos({ ...picking, max }).catch(() => {}));
  useEffect(() => void recover(), []);

  const others = photos.filter((_, index) => index !== selected);
  const moveTo = (index: number): void =>
    onChange([...others.slice(0, index), photos[selected] as FormPhoto, ...others.slice(index)]);
  function remove(): void {
    void releasePhotos(photos.slice(selected, selected + 1));
    onChange(others);
  }

  const hint = photos.length
    ? t(max > 1 ? 'photos.arrangeHint' : 'photos.changeHint', { count: photos.length, max })
    : undefined;
  return (
    <FieldFrame label={label} error={error} hint={selected < 0 ? hint : undefined}>
      <View className="flex-row flex-wrap gap-2">
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.id}
            photo={photo}
            isPrivate={isPrivate}
            label={t('photos.numbered', { number: index + 1, total: photos.length })}
            isCover={index === 0 && max > 1}
            selected={index === selected}
            onPress={() => setSelectedId(index === selected ? undefined : photo.id)}
          />
        ))}
        {photos.length < max &&
          SOURCES.map((source) => (
            <Touchable
              key={source}
              disabled={isPicking}
              onPress={() => pick(source)}
              className="min-h-[88px] min-w-[88px] grow basis-0 items-center justify-center gap-1 rounded-control border border-dashed border-outline bg-card p-2"
            >
              {isPicking ? <ActivityIndicator aria-hidden /> : <Icon icon={SOURCE_ICONS[source]} size={26} />}
              <Text variant="label" className="text-center text-primary">
                {source === 'camera' ? t('photos.take') : t('photos.add', { count: max })}
              </Text>
            </Touchable>
          ))}
      </View>
      {selected >= 0 && (
        <View className="flex-row flex-wrap items-center gap-2 pt-1">
          {photos.length > 1 && (
            <>
              <IconButton
                icon={ArrowLeft}
                label={t('photos.moveEarlier')}
                disabled={selected === 0}
                onPress={() => moveTo(selected - 1)}
              />
              <IconButton
                icon={ArrowRight}
                label={t('photos.moveLater')}
                disabled={selected === others.length}
                onPress={() => moveTo(selected + 1)}
              />
              <Button
                compact
                tone="tinted"
                label={t('photos.makeCover')}
                disabled={selected === 0}
                onPress={() => moveTo(0)}
              />
            </>
          )}
          <IconButton tone="destructive" icon={Trash} label={t('photos.remove')} onPress={remove} />
        </View>
      )}
      {failed && (
        <Notice tone="warning" message={t('photos.uploadFailed', { reason: errorText(failed.error) })}>
          <Button compact tone="plain" label={t('common.retry')} onPress={retry} />
        </Notice>
      )}
    </FieldFrame>
  );
}
