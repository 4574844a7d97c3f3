import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Tag from 'lucide-react-native/icons/tag';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../hooks/useApi';
import { useFormat } from '../../hooks/useFormat';
import { useRecentlyViewed } from '../../hooks/useRecentlyViewed';
import { isNotFound } from '../../services/RequestError';
import { forgetVisit, visits } from '../../store/visits.store';
import { CATEGORY_LOOKS } from '../../theme/categoryLooks';
import type { Accent } from '../../theme/tokens';
import { IconSquare } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Carousel } from './Carousel';

export function RecentlyViewed(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recent = useRecentlyViewed();
  const clear = { label: t('home.recent.clear'), onPress: () => void visits.update(() => []) };
  return (
    <Section title={t('home.recent.title')} accent="slate" action={recent.length ? clear : undefined}>
      {recent.length ? (
        <Carousel>
          {recent.map((visit) =>
            visit.type === 'listing' ? (
              <ListingTile key={visit.id} id={visit.id} title={visit.title} />
            ) : (
              <Tile
                key={visit.id}
                {...CATEGORY_LOOKS[visit.category]}
                title={visit.title}
                detail={t(`category.${visit.category}`)}
                onPress={() => navigation.navigate('Business', { id: visit.id })}
              />
            ),
          )}
        </Carousel>
      ) : (
        <Text variant="detail">{t('home.recent.empty')}</Text>
      )}
    </Section>
  );
}

/** Asks for the listing again, so that the price is today's and one that has left the Market leaves here too. */
function ListingTile({ id, title }: { id: string; title: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { data: listing, error } = useApi('getListing', { params: { id } });
  const isGone = isNotFound(error) || (listing !== undefined && listing.status !== 'active');
  useEffect(() => {
    if (isGone) forgetVisit(id);
  }, [isGone, id]);
  return (
    <Tile
      icon={Tag}
      accent="amber"
      title={listing?.title ?? title}
      detail={listing ? format.money(listing.price, listing.currency) : t('tabs.Market')}
      onPress={() => navigation.navigate('Listing', { id })}
    />
  );
}

interface TileProps {
  icon: LucideIcon;
  accent: Accent;
  title: string;
  detail: string;
  onPress(): void;
}

function Tile({ icon, accent, title, detail, onPress }: TileProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} className="grow gap-1 rounded-panel bg-card p-3">
      <IconSquare icon={icon} accent={accent} />
      <Text variant="label" numberOfLines={3} className="mt-1">
        {title}
      </Text>
      <Text variant="caption">{detail}</Text>
    </Touchable>
  );
}
