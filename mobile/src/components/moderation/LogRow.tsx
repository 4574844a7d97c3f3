import { CATEGORIES } from '@delta/shared/rules/sections';
import type { LogEntry } from '@delta/shared/schemas/moderation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { dotted } from '../../i18n/format';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function LogRow({ entry }: { entry: LogEntry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { action, targetType, targetName, actorName, details, createdAt } = entry;
  // A newer server may log what this release has no words for.
  const words = (section: 'logAction' | 'type', key: string): string =>
    t(`moderation.${section}.${key}` as 'moderation.title', { defaultValue: key });
  const shown = (value: unknown): string => {
    if (typeof value === 'boolean') return t(value ? 'moderation.active' : 'moderation.inactive');
    const category = action === 'change_category' && CATEGORIES.find((name) => name === value);
    return category ? t(`category.${category}`) : String(value ?? '—');
  };
  const { from, to, reason, label, phone } = details;
  const change = (before: unknown, after: unknown): string => `${shown(before)} → ${shown(after)}`;
  // An emergency contact's entry keeps each changed field's old value as `<field>Was`.
  const fieldChanges = Object.keys(details).flatMap((field) =>
    `${field}Was` in details ? change(details[`${field}Was`], details[field]) : [],
  );
  const note = from && to ? change(from, to) : dotted(...fieldChanges) || (reason ?? phone);
  return (
    <Card className="gap-1 p-3">
      <Text variant="caption">
        {dotted(words('type', targetType), `${format.date(createdAt)} ${format.time(createdAt)}`)}
      </Text>
      <Text variant="strong">{targetName ?? label ?? t('moderation.goneTarget')}</Text>
      <Text className="text-sm">
        {dotted(words('logAction', action), actorName ?? (action !== 'auto_hide' && t('moderation.noActor')))}
      </Text>
      {note ? <Text variant="detail">{note}</Text> : null}
    </Card>
  );
}
