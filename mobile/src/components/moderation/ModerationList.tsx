import type { ModerationAction } from '@delta/shared/rules/moderation';
import type { Decision, ModerationItem } from '@delta/shared/schemas/moderation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import type { ListSource } from '../../hooks/useApi';
import { useFormat } from '../../hooks/useFormat';
import { api } from '../../services/api';
import { showToast } from '../../store/dialogs.store';
import { List } from '../ui/List';
import { Sheet } from '../ui/Sheet';
import type { EmptyStateProps } from '../ui/States';
import { headingOf } from './itemWording';
import { ModerationCard } from './ModerationCard';
import { ReasonSheet } from './ReasonSheet';
import { ReportList } from './ReportList';

interface Props {
  source: ListSource<ModerationItem>;
  empty: EmptyStateProps;
  header?: ReactElement;
}

/** Items with their decisions. The sheets live here because rows are recycled. */
export function ModerationList({ source, empty, header }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [asking, setAsking] = useState<{ item: ModerationItem; action: 'reject' | 'hide' }>();
  const [reported, setReported] = useState<ModerationItem>();

  async function send({ targetType, targetId: id }: ModerationItem, body: Decision): Promise<void> {
    try {
      await api.moderate({ params: { targetType, id }, body });
      showToast(t(`moderation.done.${body.action}`));
    } finally {
      // Also after a refusal, which mostly means that another moderator got there first.
      await source.refresh?.();
    }
  }
  const [sendAtOnce, busy] = useAction(send);
  function decide(item: ModerationItem, action: ModerationAction): void {
    if (action === 'reject' || action === 'hide') setAsking({ item, action });
    else sendAtOnce(item, { action, reason: null });
  }

  return (
    <>
      <List
        {...{ source, empty, header }}
        renderItem={(item) => (
          <ModerationCard
            item={item}
            busy={busy}
            onDecide={(action) => decide(item, action)}
            onShowReports={() => setReported(item)}
          />
        )}
      />
      {asking && (
        <ReasonSheet
          action={asking.action}
          itemId={asking.item.id}
          name={headingOf(asking.item, format).title}
          onSubmit={(decision) => send(asking.item, decision)}
          onClose={() => setAsking(undefined)}
        />
      )}
      {reported && (
        <Sheet
          title={t('moderation.reportCount', { count: reported.reportCount })}
          onClose={() => setReported(undefined)}
        >
          <ReportList reports={reported.reports} />
        </Sheet>
      )}
    </>
  );
}
