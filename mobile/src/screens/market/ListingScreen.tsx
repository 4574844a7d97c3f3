import { SELLER_LIFECYCLE } from '@delta/shared/rules/listings';
import type { Listing } from '@delta/shared/schemas/listing';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlockButton } from '../../components/account/BlockButton';
import { ContactButtons } from '../../components/business/ContactButtons';
import { FavoriteButton } from '../../components/favorites/FavoriteButton';
import { ListingSpecs, ListingSummary } from '../../components/market/ListingSummary';
import { SellerActions } from '../../components/market/SellerActions';
import { SellerCard } from '../../components/market/SellerCard';
import { SellerNotice } from '../../components/market/SellerNotice';
import { SimilarListings } from '../../components/market/SimilarListings';
import { ReportButton } from '../../components/moderation/ReportButton';
import { Gallery } from '../../components/photos/Gallery';
import { Notice } from '../../components/ui/Badge';
import { Button, IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Pending } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useBlockedIds } from '../../hooks/useBlocked';
import { useFormat } from '../../hooks/useFormat';
import { useGoBack } from '../../hooks/useGoBack';
import { useListing } from '../../hooks/useListings';
import { useRecordVisit } from '../../hooks/useRecentlyViewed';
import { dotted } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screenTable';
import { shareText, webAddress } from '../../services/links.service';
import { useUser } from '../../store/session.store';
import { listingLook } from '../../theme/listingLooks';
import type { MarketParams } from '.';

export default function ListingScreen({ route }: ScreenProps<MarketParams['Listing']>): ReactElement {
  const { t } = useTranslation();
  const remote = useListing(route.params.id);
  const listing = remote.data;
  const blocked = useBlockedIds();
  useRecordVisit(listing && { type: 'listing', listing });
  if (listing && !blocked.has(listing.sellerId)) return <ListingDetail listing={listing} />;
  return (
    <Screen title={t('listing.title')}>
      {listing ? (
        <Notice message={t('listing.blocked')}>
          <BlockButton userId={listing.sellerId} name={listing.sellerName} />
        </Notice>
      ) : (
        <Pending {...remote} />
      )}
    </Screen>
  );
}

function ListingDetail({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { id, kind, title, description, status, sellerId, sellerName } = listing;
  const isOwn = useUser()?.id === sellerId;
  const link = webAddress(`/listing/${id}`);
  const share = (): unknown => shareText(`${dotted(title, format.money(listing.price, listing.currency))}\n${link}`);
  const footer = isOwn ? (
    SELLER_LIFECYCLE[status].editable && (
      <Button icon={Pencil} label={t('common.edit')} onPress={() => navigation.navigate('ListingEditor', { id })} />
    )
  ) : (
    <ContactButtons contacts={listing} subject={title} firstLine={t('listing.firstLine', { title, link })} />
  );
  return (
    <Screen title={t(`listingKind.${kind}`)} subtitle={sellerName} footer={footer}>
      {status !== 'active' && <Notice tone="warning" message={t(`listing.whyNotShown.${status}`)} />}
      {isOwn && <SellerNotice listing={listing} />}
      <View>
        <Gallery urls={listing.photoUrls} {...listingLook(listing)} label={title} />
        {status === 'active' && (
          <View className="absolute right-3 top-3 flex-row gap-2">
            {!isOwn && <FavoriteButton targetType="listing" targetId={id} />}
            <IconButton icon={Share2} label={t('common.share')} onPress={share} />
          </View>
        )}
      </View>
      <ListingSummary listing={listing} />
      {isOwn && <SellerActions listing={listing} onDone={(outcome) => outcome === 'deleted' && goBack()} />}
      <ListingSpecs listing={listing} />
      {description ? (
        <Section title={t('listing.description')}>
          <Card>
            <Text selectable>{description}</Text>
          </Card>
        </Section>
      ) : null}
      <Section title={t('listing.seller')} accent="green">
        <SellerCard listing={listing} />
        {!isOwn && (
          <>
            <Notice icon={ShieldCheck} message={t('listing.safety')} />
            <View className="flex-row flex-wrap justify-center gap-2">
              <ReportButton targetType="listing" targetId={id} />
              <BlockButton userId={sellerId} name={sellerName} />
            </View>
          </>
        )}
      </Section>
      <SimilarListings listing={listing} />
    </Screen>
  );
}
