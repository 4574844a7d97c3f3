import type { BusinessDetail } from '@delta/shared/schemas/business';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BusinessCard } from '../../components/business/BusinessCard';
import { ContactButtons } from '../../components/business/ContactButtons';
import { ListingGrid } from '../../components/market/ListingGrid';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Pending } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useApi } from '../../hooks/useApi';
import { useStoredBusiness } from '../../hooks/useBusinesses';
import { useFormat } from '../../hooks/useFormat';
import { useListingCount, useListings } from '../../hooks/useListings';
import { dotted } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screenTable';
import type { MarketParams } from '.';

export default function StorefrontScreen({ route }: ScreenProps<MarketParams['Storefront']>): ReactElement {
  const { t } = useTranslation();
  const { businessId } = route.params;
  const stored = useStoredBusiness(businessId);
  const remote = useApi('getBusiness', { params: { id: businessId } }, { enabled: !stored });
  const business = stored ?? remote.data;
  if (business) return <Storefront key={business.id} business={business} />;
  return (
    <Screen title={t('storefront.title')}>
      <Pending {...remote} />
    </Screen>
  );
}

function Storefront({ business }: { business: BusinessDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stock = { businessId: business.id };
  const count = useListingCount(stock);
  const header = (
    <>
      <BusinessCard business={business}>
        <Text variant="label" className="text-primary">
          {t('storefront.profile')}
        </Text>
      </BusinessCard>
      <Section
        title={dotted(t('storefront.stock'), count && t('market.results', { count, number: format.number(count) }))}
        accent="amber"
      />
    </>
  );
  return (
    <Screen
      title={t('storefront.title')}
      subtitle={business.name}
      scrolls={false}
      footer={<ContactButtons contacts={business} subject={business.name} firstLine={t('storefront.firstLine')} />}
    >
      <ListingGrid
        source={useListings(stock)}
        header={header}
        empty={{ icon: Store, title: t('storefront.emptyTitle'), message: t('storefront.emptyMessage') }}
      />
    </Screen>
  );
}
