import type { ReactElement } from 'react';
import { LegalPage } from '../../components/account/LegalPage';

export default function TermsScreen(): ReactElement {
  return <LegalPage page="terms" />;
}
