import { gpxWaypoints } from '@delta/shared/rules/gpx';
import { isRoundTrip } from '@delta/shared/rules/tripStages';
import Download from 'lucide-react-native/icons/download';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { planText } from '../../i18n/planText';
import { shareText } from '../../services/links.service';
import { saveFile } from '../../services/saveFile';
import type { TripPlan } from '../../services/tripEditor';
import { Notice } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function ShareSheet({ plan, onClose }: { plan: TripPlan; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const text = planText(plan, useFormat());
  const { name, date, stages } = plan.trip;
  const [send] = useAction(() => shareText(text));
  const [exportGpx] = useAction(() => saveFile(`delta-${date}.gpx`, gpxWaypoints(name, stages), 'application/gpx+xml'));
  return (
    <Sheet
      title={t('tripShare.title')}
      onClose={onClose}
      footer={
        <>
          <Button icon={Send} label={t('tripShare.send')} onPress={send} />
          <Button tone="tinted" icon={Download} label={t('tripShare.gpx')} onPress={exportGpx} />
        </>
      }
    >
      {(plan.day.endsAt === null || !isRoundTrip(stages)) && <Notice message={t('tripShare.addReturn')} />}
      <Card>
        <Text selectable className="text-sm">
          {text}
        </Text>
      </Card>
    </Sheet>
  );
}
