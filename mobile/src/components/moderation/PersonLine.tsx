import { DAY_MS } from '@delta/shared/rules/deltaTime';
import { isNewAccount } from '@delta/shared/rules/moderation';
import type { Person } from '@delta/shared/schemas/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

/** A name with the age of its account, marked if that is new. */
export function PersonLine({ person }: { person: Person | null }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  if (!person) return <Text variant="detail">{t('moderation.deletedAccount')}</Text>;
  const ageMs = now - Date.parse(person.createdAt);
  const age = t('moderation.accountAge', { age: format.age(ageMs) });
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Text variant="detail" className="shrink">
        {person.displayName}
      </Text>
      {isNewAccount(ageMs / DAY_MS) ? <Badge tone="warning" label={age} /> : <Text variant="caption">{age}</Text>}
    </View>
  );
}
