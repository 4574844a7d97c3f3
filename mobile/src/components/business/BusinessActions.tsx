import { sectionOf } from '@delta/shared/rules/sections';
import type { Business } from '@delta/shared/schemas/business';
import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shareText, webAddress } from '../../services/links.service';
import { FavoriteButton } from '../favorites/FavoriteButton';
import { AddToTripButton } from '../trips/AddToTripButton';
import { Button, IconButton } from '../ui/Button';

/** What anyone can do with a public business. Goes in a wrapping row. */
export function BusinessActions({ business }: { business: Business }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, category } = business;
  const share = (): Promise<void> => shareText(`${name}\n${webAddress(`/business/${id}`)}`);
  return (
    <>
      {sectionOf(category) === 'sellers' && (
        <Button
          compact
          icon={Store}
          label={t('business.storefront')}
          className="w-full"
          onPress={() => navigation.navigate('Storefront', { businessId: id })}
        />
      )}
      <AddToTripButton business={business} className="min-w-32 flex-1" />
      <FavoriteButton targetType="business" targetId={id} />
      <IconButton icon={Share2} label={t('common.share')} onPress={share} />
    </>
  );
}
