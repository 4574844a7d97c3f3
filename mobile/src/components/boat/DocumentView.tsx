import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDocumentFile } from '../../hooks/usePrivateFile';
import type { KeptDocument } from '../../store/documents.store';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Pending } from '../ui/States';
import { Touchable } from '../ui/Touchable';
import { PdfView } from './PdfView';

/** A document's file, always shown from the device's own copy. */
export function DocumentView({ document }: { document: KeptDocument }): ReactElement {
  const { t } = useTranslation();
  const { uri, error, refresh } = useDocumentFile(document.id);
  const [enlarged, setEnlarged] = useState(false);
  const label = t(`boat.kind.${document.kind}`);
  if (!uri) return <Pending error={error} refresh={refresh} rows={1} />;
  if (document.mimeType === 'application/pdf') return <PdfView uri={uri} label={label} />;
  return (
    <>
      <Touchable
        aria-label={t('boat.enlarge')}
        onPress={() => setEnlarged(true)}
        className="flex-1 overflow-hidden rounded-panel bg-card"
      >
        <Image
          source={uri}
          contentFit="contain"
          cachePolicy="none"
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {enlarged && <PhotoViewer urls={[uri]} first={0} label={label} onClose={() => setEnlarged(false)} />}
    </>
  );
}
