import { nearestFirst, newOnRiver, PICKS } from '@delta/shared/catalog/picks';
import { nearestRiver } from '@delta/shared/rules/rivers';
import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavoriteBusinesses } from '../../../hooks/useFavorites';
import { useNow } from '../../../hooks/useNow';
import { useCatalog } from '../../../store/catalog.store';
import { useWaterways } from '../../../store/chart.store';
import { preferences } from '../../../store/preferences.store';
import { DockCard } from '../DockCard';
import { LinkCard } from '../LinkCard';
import { BusinessBlock } from './Block';
import { useSurroundings } from './useSurroundings';

const NEAR_DOCK_KM = 5;
const SAVED_SHOWN = 5;

export function OpenNearDock(): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const now = useNow();
  const dock = preferences.useValue((chosen) => chosen.dock);
  const open = useMemo(
    () => dock && catalog.businesses.select({ openNow: true, ...nearestFirst(dock, NEAR_DOCK_KM) }, now, PICKS),
    [catalog, dock, now],
  );
  if (!open) return <DockCard />;
  return <BusinessBlock title={t('home.openNearDock')} accent="green" businesses={open} from={dock} />;
}

export function SavedBusinesses(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useFavoriteBusinesses();
  if (!saved.length) {
    return (
      <LinkCard
        icon={Heart}
        accent="pink"
        title={t('home.saved.start')}
        subtitle={t('home.saved.why')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Directory' })}
      />
    );
  }
  return (
    <BusinessBlock
      title={t('home.saved.title')}
      accent="pink"
      businesses={saved.slice(0, SAVED_SHOWN)}
      onSeeAll={() => navigation.navigate('Favorites')}
    />
  );
}

export function NearestMarinas(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { catalog, now, position, dock } = useSurroundings();
  const origin = dock ?? position;
  const marinas = useMemo(
    () => catalog.businesses.select({ category: 'marina', ...(origin && nearestFirst(origin)) }, now, PICKS),
    [catalog, origin, now],
  );
  return (
    <BusinessBlock
      title={t(`home.marinas.${dock ? 'nearDock' : position ? 'nearMe' : 'anywhere'}`)}
      accent="teal"
      businesses={marinas}
      from={origin}
      onSeeAll={() => navigation.navigate('Places', { category: 'marina' })}
    />
  );
}

export function NewOnRiver(): ReactElement | null {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const waterways = useWaterways();
  const now = useNow();
  const dock = preferences.useValue((chosen) => chosen.dock);
  const river = useMemo(() => dock && nearestRiver(dock, waterways)?.name, [dock, waterways]);
  const newcomers = useMemo(
    () => river && newOnRiver(catalog.businesses, river, waterways, now),
    [catalog, river, waterways, now],
  );
  if (!newcomers) return null;
  return <BusinessBlock title={t('home.newOnRiver', { river })} accent="blue" businesses={newcomers} from={dock} />;
}
