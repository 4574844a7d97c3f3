import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EmergencySheet } from '../../components/emergency/EmergencySheet';
import { useGoBack } from '../../hooks/useGoBack';

export default function EmergencyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title: t('emergency.title') }), [navigation, t]);
  // Opened from a form, its keyboard would cover the position.
  useEffect(() => Keyboard.dismiss(), []);
  return <EmergencySheet onClose={useGoBack()} />;
}
