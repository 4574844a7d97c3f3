import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { serverConfig } from '../../store/serverConfig.store';
import { Section } from '../ui/Section';
import { Menu, MenuRow } from './Menu';
import { OperatorRow } from './OperatorRow';

export function AboutLinks(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { contactEmail } = serverConfig.useValue();
  return (
    <Section title={t('profile.about')} accent="slate">
      <Menu>
        {contactEmail && <OperatorRow address={contactEmail} />}
        <MenuRow icon={FileText} accent="slate" label={t('legal.terms.title')} onPress={() => navigate('Terms')} />
        <MenuRow icon={Lock} accent="slate" label={t('legal.privacy.title')} onPress={() => navigate('Privacy')} />
        <MenuRow icon={MapIcon} accent="slate" label={t('legal.credits.title')} onPress={() => navigate('Credits')} />
      </Menu>
    </Section>
  );
}
