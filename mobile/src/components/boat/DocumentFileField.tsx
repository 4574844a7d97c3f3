import Camera from 'lucide-react-native/icons/camera';
import FileCheck from 'lucide-react-native/icons/file-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { interruptedDocument, pickDocument, type DocumentSource, type PickedFile } from '../../services/documentPicker';
import { RequestError } from '../../services/RequestError';
import { FieldFrame } from '../form/FieldFrame';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
  { source: 'file', icon: FolderOpen },
] as const;

interface Props {
  value: PickedFile | undefined;
  onChange(file: PickedFile): void;
  /** An error code. */
  error?: string;
}

export function DocumentFileField({ value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [refusal, setRefusal] = useState<string>();

  function take(picking: Promise<PickedFile | undefined>): void {
    picking.then(
      (file) => file && onChange(file),
      (failure: unknown) => setRefusal(failure instanceof RequestError ? failure.code : 'unreadable_file'),
    );
  }
  function pick(source: DocumentSource): void {
    setRefusal(undefined);
    take(pickDocument(source));
  }
  const recover = useEffectEvent(() => take(interruptedDocument()));
  useEffect(() => recover(), []);

  return (
    <FieldFrame label={t('boat.file')} hint={t('boat.fileHint')} error={refusal ?? error}>
      <View className="gap-2">
        {value && (
          <RowCard
            icon={FileCheck}
            accent="green"
            title={value.name ?? t('boat.photoReady')}
            subtitle={`${format.number(Math.max(0.1, value.bytes.length / 2 ** 20), 1)} MB`}
          />
        )}
        <View className="flex-row flex-wrap gap-2">
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              compact
              tone="tinted"
              className="min-h-12 grow"
              icon={icon}
              label={t(`boat.source.${source}`)}
              onPress={() => pick(source)}
            />
          ))}
        </View>
      </View>
    </FieldFrame>
  );
}
