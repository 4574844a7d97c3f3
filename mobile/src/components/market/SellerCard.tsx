import type { Listing } from '@delta/shared/schemas/listing';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStoredBusiness } from '../../hooks/useBusinesses';
import { dotted } from '../../i18n/format';
import { CATEGORY_LOOKS } from '../../theme/categoryLooks';
import { RatingLine } from '../business/RatingLine';
import { RowCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function SellerCard({
  listing: { sellerName, sellerType, businessId, zone },
}: {
  listing: Listing;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useStoredBusiness(businessId);
  return (
    <RowCard
      {...(sellerType === 'private' ? { icon: User, accent: 'slate' } : CATEGORY_LOOKS[sellerType])}
      title={sellerName}
      subtitle={dotted(t(`sellerType.${sellerType}`), business?.zone ?? zone)}
      onPress={businessId ? () => navigation.navigate('Storefront', { businessId }) : undefined}
    >
      {businessId && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          {business && <RatingLine rating={business} />}
          <View className="flex-row items-center">
            <Text variant="label" className="text-primary">
              {t('storefront.open')}
            </Text>
            <Icon icon={ChevronRight} size={16} />
          </View>
        </View>
      )}
    </RowCard>
  );
}
