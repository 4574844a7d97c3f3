import type { ModerationItem } from '@delta/shared/schemas/moderation';
import { REPORT_REASONS } from '@delta/shared/rules/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/format';
import { Text } from '../ui/Text';
import { PersonLine } from './PersonLine';

const KNOWN_REASONS = Object.values(REPORT_REASONS).flat();

export function ReportList({ reports }: Pick<ModerationItem, 'reports'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="gap-2">
      {reports.map(({ id, reason, comment, reporter, createdAt }) => {
        const known = KNOWN_REASONS.find((name) => name === reason);
        return (
          <View key={id} className="gap-0.5 border-l-2 border-outline pl-3">
            <Text variant="label">
              {dotted(known ? t(`moderation.reasons.${known}`) : reason, format.date(createdAt))}
            </Text>
            {comment ? <Text className="text-sm">{comment}</Text> : null}
            <PersonLine person={reporter} />
          </View>
        );
      })}
    </View>
  );
}
