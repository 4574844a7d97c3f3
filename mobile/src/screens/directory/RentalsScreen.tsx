import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RentalCard } from '../../components/rentals/RentalCard';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { useBusinesses } from '../../hooks/useBusinesses';
import { useRegisterAction } from '../../hooks/useRegisterAction';
import { CATEGORY_LOOKS } from '../../theme/categoryLooks';

const RENTALS = { section: 'rentals' } as const;

export default function RentalsScreen(): ReactElement {
  const { t } = useTranslation();
  const companies = useBusinesses(RENTALS);
  const register = useRegisterAction('rental');
  return (
    <Screen title={t('rentals.title')} subtitle={t('rentals.subtitle')} scrolls={false}>
      <List
        source={companies}
        renderItem={(business) => <RentalCard business={business} />}
        empty={{
          icon: CATEGORY_LOOKS.rental.icon,
          title: t('rentals.emptyTitle'),
          message: t('rentals.emptyMessage'),
          action: register,
        }}
      />
    </Screen>
  );
}
