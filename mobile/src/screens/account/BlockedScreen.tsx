import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BlockButton } from '../../components/account/BlockButton';
import { RowCard } from '../../components/ui/Card';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { refreshAccount } from '../../services/preferences.service';
import { useUser } from '../../store/session.store';

export default function BlockedScreen(): ReactElement {
  const { t } = useTranslation();
  const items = useUser()?.blocked ?? [];
  return (
    <Screen title={t('block.title')} scrolls={false}>
      <List
        source={{ items, refresh: refreshAccount }}
        renderItem={({ id, name }) => (
          <RowCard
            icon={UserX}
            accent="slate"
            title={name}
            trailing={<BlockButton key={id} userId={id} name={name} />}
          />
        )}
        empty={{ icon: UserX, title: t('block.none'), message: t('block.how') }}
      />
    </Screen>
  );
}
