import { MODERATED_TYPES, type ModeratedType } from '@delta/shared/rules/moderation';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LogRow } from '../../components/moderation/LogRow';
import { ModerationList } from '../../components/moderation/ModerationList';
import { Button } from '../../components/ui/Button';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { List } from '../../components/ui/List';
import { PillSwitcher } from '../../components/ui/PillSwitcher';
import { PinnedChips } from '../../components/ui/PinnedChips';
import { Screen } from '../../components/ui/Screen';
import { SearchBar } from '../../components/ui/SearchBar';
import { Text } from '../../components/ui/Text';
import { useApiList } from '../../hooks/useApi';

const VIEWS = { queue: Queue, hidden: Hidden, log: Log };
type ViewName = keyof typeof VIEWS;

export default function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<ViewName>('queue');
  const options = (Object.keys(VIEWS) as ViewName[]).map((value) => ({ value, label: t(`moderation.view.${value}`) }));
  const Content = VIEWS[view];
  return (
    <Screen
      title={t('moderation.title')}
      scrolls={false}
      headerContent={<PillSwitcher label={t('moderation.title')} options={options} value={view} onChange={setView} />}
    >
      <Content />
    </Screen>
  );
}

function Queue(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [targetType, setTargetType] = useState<ModeratedType>();
  const queue = useApiList('moderationQueue', { query: { targetType } });
  const total = queue.firstPage?.total;
  return (
    <>
      <PinnedChips>
        <ChipRow>
          {[undefined, ...MODERATED_TYPES].map((type) => (
            <Chip
              key={type ?? 'all'}
              label={t(type ? `moderation.types.${type}` : 'common.all')}
              selected={type === targetType}
              onPress={() => setTargetType(type)}
            />
          ))}
        </ChipRow>
      </PinnedChips>
      <ModerationList
        source={queue}
        empty={{ icon: CircleCheck, title: t('moderation.emptyQueue'), message: t('moderation.emptyQueueHint') }}
        header={
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Text variant="detail">{total ? t('moderation.waitingCount', { count: total }) : ''}</Text>
            <Button
              compact
              tone="tinted"
              icon={Plus}
              label={t('moderation.addPlace')}
              onPress={() => navigation.navigate('BusinessEditor', { ownerless: 'true' })}
            />
          </View>
        }
      />
    </>
  );
}

function Hidden(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useDeferredValue(typed.trim());
  const hidden = useApiList('hiddenItems', { query: { q } }, { keepPrevious: true });
  return (
    <>
      <View className="px-4 pb-2 pt-3">
        <SearchBar label={t('moderation.searchHidden')} value={typed} onChangeText={setTyped} />
      </View>
      <ModerationList
        source={hidden}
        empty={{
          icon: EyeOff,
          title: t(q ? 'moderation.noHiddenMatch' : 'moderation.emptyHidden'),
          message: t('moderation.emptyHiddenHint'),
        }}
      />
    </>
  );
}

function Log(): ReactElement {
  const { t } = useTranslation();
  return (
    <List
      source={useApiList('moderationLog', { query: {} })}
      renderItem={(entry) => <LogRow entry={entry} />}
      empty={{ icon: ScrollText, title: t('moderation.emptyLog'), message: t('moderation.emptyLogHint') }}
    />
  );
}
