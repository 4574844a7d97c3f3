import type { BusinessFilter } from '@delta/shared/schemas/business';
import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BusinessCard } from '../../components/business/BusinessCard';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { useBusinesses } from '../../hooks/useBusinesses';

const SELLERS: BusinessFilter = { section: 'sellers' };

export default function StorefrontsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('storefront.all')} subtitle={t('storefront.allSubtitle')} scrolls={false}>
      <List
        source={useBusinesses(SELLERS)}
        renderItem={(business) => (
          <BusinessCard
            business={business}
            onPress={() => navigation.navigate('Storefront', { businessId: business.id })}
          />
        )}
        empty={{ icon: Store, title: t('storefront.noneTitle'), message: t('storefront.noneMessage') }}
      />
    </Screen>
  );
}
