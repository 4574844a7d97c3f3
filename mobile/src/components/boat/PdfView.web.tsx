import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/States';
import type { PdfViewProps } from './PdfView';

/** Phones' browsers show nothing or one page of a PDF in a frame, so it opens in a tab of its own. */
export function PdfView({ uri }: PdfViewProps): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('boat.openPdf'), onPress: () => window.open(uri, '_blank') };
  return <EmptyState icon={FileText} title={t('boat.pdfReady')} action={action} />;
}
