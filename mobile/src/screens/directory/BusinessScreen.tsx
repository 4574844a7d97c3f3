import { hasContact } from '@delta/shared/schemas/fields';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusinessActions } from '../../components/business/BusinessActions';
import { BusinessSummary } from '../../components/business/BusinessSummary';
import { ContactButtons } from '../../components/business/ContactButtons';
import { HoursSection } from '../../components/business/HoursSection';
import { LocationSection } from '../../components/business/LocationSection';
import { StatusNotice } from '../../components/business/StatusNotice';
import { ClaimButton } from '../../components/moderation/ClaimButton';
import { ReportButton } from '../../components/moderation/ReportButton';
import { Gallery } from '../../components/photos/Gallery';
import { NearbyPlaces } from '../../components/places/NearbyPlaces';
import { FleetSection } from '../../components/rentals/FleetSection';
import { ReviewsSection } from '../../components/reviews/ReviewsSection';
import { BelowTheFold } from '../../components/ui/BelowTheFold';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { Pending } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useBusinessDetail } from '../../hooks/useBusinessDetail';
import { useRecordVisit } from '../../hooks/useRecentlyViewed';
import type { ScreenProps } from '../../navigation/screenTable';
import { CATEGORY_LOOKS } from '../../theme/categoryLooks';
import type { DirectoryParams } from '.';

export default function BusinessScreen({ route }: ScreenProps<DirectoryParams['Business']>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = route.params;
  const detail = useBusinessDetail(id);
  const { data: business, published, isOwner, canEdit } = detail;
  useRecordVisit(published && { type: 'business', business: published });

  if (!business) {
    return (
      <Screen title={t('business.title')}>
        <Pending {...detail} />
      </Screen>
    );
  }
  const { name, category, photoUrls, source } = business;
  const contacts = hasContact(business) && (
    <ContactButtons contacts={business} subject={t('business.subject')} firstLine={t('business.firstLine', { name })} />
  );
  return (
    <Screen title={name} subtitle={business.zone} footer={contacts}>
      <StatusNotice business={business} />
      {photoUrls.length > 0 && <Gallery urls={photoUrls} label={name} {...CATEGORY_LOOKS[category]} />}
      <BusinessSummary business={business}>
        {canEdit && (
          <Button
            compact
            icon={Pencil}
            label={t('businessEditor.editTitle')}
            className="w-full"
            onPress={() => navigation.navigate('BusinessEditor', { id })}
          />
        )}
        {published && <BusinessActions business={published} />}
      </BusinessSummary>
      <BelowTheFold>
        {category === 'rental' && <FleetSection business={business} editable={canEdit} />}
        {published && <ReviewsSection business={published} isOwner={isOwner} />}
        <HoursSection hours={business.hours} />
        <LocationSection business={business} />
        {published && <NearbyPlaces business={published} />}
        {published && !isOwner && (
          <View className="gap-2">
            {!published.hasOwner && <ClaimButton businessId={id} />}
            <ReportButton targetType="business" targetId={id} />
          </View>
        )}
        {source ? (
          <Text variant="caption" className="text-center">
            {t('business.source', { source })}
          </Text>
        ) : null}
      </BelowTheFold>
    </Screen>
  );
}
