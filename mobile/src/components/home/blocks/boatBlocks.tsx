import { deltaDay } from '@delta/shared/rules/deltaTime';
import { documentStatus } from '@delta/shared/rules/documents';
import { boatGaps } from '@delta/shared/rules/gaps';
import { useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import Sailboat from 'lucide-react-native/icons/sailboat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocuments } from '../../../hooks/useDocuments';
import { useNow } from '../../../hooks/useNow';
import { useBoats, useTrips } from '../../../hooks/useSynced';
import { DocumentCard } from '../../boat/DocumentCard';
import { TripCard } from '../../trips/TripCard';
import { LinkCard } from '../LinkCard';
import { Block } from './Block';

export function NextTrip(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = deltaDay(useNow());
  const trips = useTrips();
  if (!trips) return null;
  const next = trips.filter(({ content }) => content.date >= today).at(-1);
  const seeAll = (): void => navigation.navigate('Tabs', { screen: 'Trips' });
  return (
    <Block title={t('home.nextTrip.title')} accent="blue" onSeeAll={trips.length ? seeAll : undefined}>
      {next ? (
        <TripCard trip={next} />
      ) : (
        <LinkCard
          icon={Route}
          accent="blue"
          title={t('home.nextTrip.plan')}
          subtitle={t('home.nextTrip.why')}
          onPress={() => navigation.navigate('TripEditor')}
        />
      )}
    </Block>
  );
}

export function ExpiringPapers(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = deltaDay(useNow());
  const due = (useDocuments() ?? [])
    .filter(({ expiresOn }) => documentStatus(expiresOn, today) !== 'valid')
    .sort((a, b) => (a.expiresOn ?? '').localeCompare(b.expiresOn ?? ''));
  if (!due.length) return null;
  return (
    <Block title={t('home.papers')} accent="amber" onSeeAll={() => navigation.navigate('MyBoat')}>
      {due.map((document) => (
        <DocumentCard key={document.id} document={document} />
      ))}
    </Block>
  );
}

/** The first boat that lacks something. A licence is the skipper's, so one kept under any boat counts for all. */
export function BoatGaps(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const boats = useBoats();
  const documents = useDocuments() ?? [];
  const [lacking] = (boats ?? []).flatMap(({ id, content }) => {
    const kinds = documents.filter(({ boatId, kind }) => boatId === id || kind === 'licence').map(({ kind }) => kind);
    const gaps = boatGaps(content, kinds).map((gap) => t(`home.boat.gap.${gap}`));
    return gaps.length ? [{ name: content.name, gaps: gaps.join(', ') }] : [];
  });
  if (!boats || (boats.length > 0 && !lacking)) return null;
  return (
    <LinkCard
      icon={Sailboat}
      accent="teal"
      title={lacking ? t('home.boat.complete', { name: lacking.name }) : t('home.boat.add')}
      subtitle={lacking ? t('home.lacks', { gaps: lacking.gaps }) : t('home.boat.why')}
      onPress={() => (lacking ? navigation.navigate('MyBoat') : navigation.navigate('BoatEditor'))}
    />
  );
}
