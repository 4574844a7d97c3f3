import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionForm } from '../../components/account/DeletionForm';
import { Menu } from '../../components/account/Menu';
import { OperatorRow } from '../../components/account/OperatorRow';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useLeaveWithAccount } from '../../hooks/useLeaveWithAccount';
import { serverConfig } from '../../store/serverConfig.store';
import { useUser } from '../../store/session.store';

/** Open to guests, since app stores link here for people who no longer have the app. */
export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contactEmail } = serverConfig.useValue();
  const user = useUser();
  useLeaveWithAccount();
  return (
    <Screen title={t('deletion.title')}>
      <Card accent="red">
        <Text variant="heading">{t('deletion.final')}</Text>
        <Text>{t('deletion.erased')}</Text>
        <Text variant="detail">{t('deletion.kept')}</Text>
      </Card>
      {user ? (
        <DeletionForm key={user.id} user={user} />
      ) : (
        <>
          <Button label={t('deletion.signInFirst')} onPress={() => navigation.navigate('SignIn')} />
          {contactEmail && (
            <Menu>
              <OperatorRow address={contactEmail} />
            </Menu>
          )}
        </>
      )}
    </Screen>
  );
}
