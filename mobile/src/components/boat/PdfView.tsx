import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { showToast } from '../../store/dialogs.store';
import { EmptyState } from '../ui/States';

export interface PdfViewProps {
  /** A file on the device. */
  uri: string;
  label: string;
}

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export function PdfView({ uri, label }: PdfViewProps): ReactElement {
  const { t } = useTranslation();
  if (Platform.OS === 'ios') {
    return (
      <View className="flex-1 overflow-hidden rounded-panel">
        <WebView
          aria-label={label}
          source={{ uri }}
          originWhitelist={['file://*']}
          allowingReadAccessToURL={uri}
          javaScriptEnabled={false}
        />
      </View>
    );
  }
  // Android's WebView cannot draw a PDF, so the phone's own viewer may read this one file.
  async function open(): Promise<void> {
    const intent = { data: new File(uri).contentUri, type: 'application/pdf', flags: FLAG_GRANT_READ_URI_PERMISSION };
    await startActivityAsync('android.intent.action.VIEW', intent);
  }
  const onPress = (): void => void open().catch(() => showToast(t('boat.noPdfViewer')));
  return <EmptyState icon={FileText} title={t('boat.pdfReady')} action={{ label: t('boat.openPdf'), onPress }} />;
}
