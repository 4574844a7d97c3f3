import { deltaClock, deltaDay, MINUTE_MS } from '@delta/shared/rules/deltaTime';
import { openStatus, type Hours } from '@delta/shared/rules/hours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { dotted } from '../../i18n/format';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

const SOON_MS = 45 * MINUTE_MS;
const SAME_NIGHT_MS = 12 * 60 * MINUTE_MS;

/** Open, closing soon or closed, with the next change. Nothing when the hours are unknown. Goes in a wrapping row. */
export function OpeningLine({ hours }: { hours: Hours }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const status = openStatus(hours, now);
  const when = (instant: number): string => {
    const needsDay = instant - now > SAME_NIGHT_MS && deltaDay(instant) !== deltaDay(now);
    return deltaClock(instant)
      .locale(format.language)
      .format(needsDay ? 'ddd HH:mm' : 'HH:mm')
      .replace('.', '');
  };
  if (status.state === 'unknown') return null;
  if (status.state === 'closed') {
    return (
      <Text variant="detail">{dotted(t('opening.closed'), t('opening.opensAt', { when: when(status.opensAt) }))}</Text>
    );
  }
  const isSoon = status.closesAt !== null && status.closesAt - now <= SOON_MS;
  return (
    <>
      <Badge tone={isSoon ? 'warning' : 'success'} label={t(isSoon ? 'opening.closingSoon' : 'opening.open')} />
      {status.closesAt !== null && (
        <Text variant="caption">{t('opening.closesAt', { when: when(status.closesAt) })}</Text>
      )}
    </>
  );
}
