import type { ManagedBusiness } from '@delta/shared/schemas/business';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BusinessCard } from '../../components/business/BusinessCard';
import { StatusNotice } from '../../components/business/StatusNotice';
import { Button, FloatingButton } from '../../components/ui/Button';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { useApiList } from '../../hooks/useApi';
import { useRegisterAction } from '../../hooks/useRegisterAction';

export default function MyBusinessesScreen(): ReactElement {
  const { t } = useTranslation();
  const businesses = useApiList('myBusinesses', { query: {} });
  const register = useRegisterAction();
  return (
    <Screen title={t('business.mine')} scrolls={false}>
      <List
        source={businesses}
        renderItem={(business) => <OwnBusinessCard business={business} />}
        empty={{ icon: Store, title: t('business.noneTitle'), message: t('business.noneMessage'), action: register }}
      />
      {register && businesses.items?.length ? <FloatingButton icon={Plus} {...register} /> : null}
    </Screen>
  );
}

function OwnBusinessCard({ business }: { business: ManagedBusiness }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name } = business;
  return (
    <BusinessCard
      business={business}
      onPress={() => navigation.navigate('Business', { id })}
      footer={
        <>
          <StatusNotice business={business} />
          <Button
            compact
            tone="tinted"
            icon={Pencil}
            label={t('common.edit')}
            spokenLabel={t('business.editNamed', { name })}
            onPress={() => navigation.navigate('BusinessEditor', { id })}
          />
        </>
      }
    />
  );
}
