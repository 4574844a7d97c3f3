import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSession } from '../../store/session.store';
import { Badge, Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card, RowCard } from '../ui/Card';
import { Text } from '../ui/Text';
import { useIsCramped } from '../ui/textRoom';

/** Who is signed in, or the way to sign in. */
export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, token } = useSession();
  const isCramped = useIsCramped();
  const signInButton = (
    <Button className="grow" label={t('account.signIn')} onPress={() => navigation.navigate('SignIn')} />
  );
  if (!user) {
    return (
      <RowCard
        icon={UserRound}
        accent="blue"
        title={t('profile.guest')}
        subtitle={t('account.invitation')}
        footer={
          <View className="flex-row flex-wrap gap-2">
            {signInButton}
            <Button
              className="grow"
              tone="tinted"
              label={t('account.signUp')}
              onPress={() => navigation.navigate('SignIn', { mode: 'signUp' })}
            />
          </View>
        }
      />
    );
  }
  const [initial = ''] = user.displayName;
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        {!isCramped && (
          <View aria-hidden className="h-16 w-16 items-center justify-center rounded-full bg-primary">
            <Text variant="display" allowFontScaling={false} className="text-on-primary">
              {initial.toUpperCase()}
            </Text>
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{user.displayName}</Text>
          <Text variant="detail">{user.email}</Text>
          {user.role !== 'boater' && <Badge label={t(`profile.roles.${user.role}`)} />}
        </View>
      </View>
      {!token && (
        <Notice tone="warning" message={t('errors.sign_in_required')}>
          {signInButton}
        </Notice>
      )}
    </Card>
  );
}
