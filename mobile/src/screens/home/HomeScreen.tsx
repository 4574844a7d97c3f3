import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AudienceQuestion } from '../../components/home/AudienceQuestion';
import { HOME_BLOCKS } from '../../components/home/blocks/homeBlocks';
import { GuestCard } from '../../components/home/GuestCard';
import { GuideLinks } from '../../components/home/GuideLinks';
import { ModeratorCard } from '../../components/home/ModeratorCard';
import { OwnerCards } from '../../components/home/OwnerCards';
import { RecentlyViewed } from '../../components/home/RecentlyViewed';
import { SearchButton } from '../../components/home/SearchButton';
import { Shortcuts } from '../../components/home/Shortcuts';
import { PillSwitcher } from '../../components/ui/PillSwitcher';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/States';
import { useAudience } from '../../hooks/useAudience';
import { useTailoring } from '../../hooks/useTailoring';
import { refreshCatalog } from '../../services/catalog.service';
import { useCatalog } from '../../store/catalog.store';
import { useConnection } from '../../store/connection.store';
import { useUser } from '../../store/session.store';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const audience = useAudience();
  const { homeBlocks, guides } = useTailoring();
  const hasCatalog = useCatalog((catalog) => catalog.version !== null);
  const offline = useConnection((connection) => connection.offline);
  useFocusEffect(useCallback(() => void refreshCatalog(), []));
  return (
    <Screen
      title={user ? t('home.greeting', { name: user.displayName.split(' ')[0] }) : t('common.appName')}
      subtitle={t('home.region')}
      headerContent={
        <>
          <PillSwitcher {...audience} />
          <SearchButton />
        </>
      }
    >
      <Shortcuts />
      <AudienceQuestion />
      {user?.role === 'moderator' && <ModeratorCard />}
      {user && user.role !== 'boater' && <OwnerCards />}
      {homeBlocks.map((name) => {
        const Block = HOME_BLOCKS[name];
        return <Block key={name} />;
      })}
      {!hasCatalog && !offline && <Skeleton rows={2} />}
      <RecentlyViewed />
      <GuideLinks title={t('guides.title')} guides={guides} />
      {!user && <GuestCard />}
    </Screen>
  );
}
