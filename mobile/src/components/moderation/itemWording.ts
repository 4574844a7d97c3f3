import type { ModerationAction } from '@delta/shared/rules/moderation';
import type { ModerationItem } from '@delta/shared/schemas/moderation';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MessageSquareReply from 'lucide-react-native/icons/message-square-reply';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import { dotted, type Format } from '../../i18n/format';
import { CATEGORY_LOOKS } from '../../theme/categoryLooks';
import type { Accent } from '../../theme/tokens';

interface Heading {
  icon: LucideIcon;
  accent: Accent;
  title: string;
  subtitle: string;
  /** The business on whose page the item is seen. A listing has a page of its own. */
  businessId?: string;
}

export function headingOf(item: ModerationItem, format: Format): Heading {
  if (item.targetType === 'listing') {
    const { title, price, currency, zone } = item.listing;
    return { icon: Tag, accent: 'blue', title, subtitle: dotted(format.money(price, currency), zone) };
  }
  if ('business' in item) {
    const { id, name, category, zone } = item.business;
    const look =
      item.targetType === 'claim' ? ({ icon: BadgeCheck, accent: 'green' } as const) : CATEGORY_LOOKS[category];
    return { ...look, title: name, subtitle: dotted(t(`category.${category}`), zone), businessId: id };
  }
  const { businessId, stars, createdAt } = item.review;
  return {
    icon: item.targetType === 'review' ? Star : MessageSquareReply,
    accent: 'amber',
    title: item.businessName,
    subtitle: dotted(t('moderation.stars', { count: stars }), format.date(createdAt)),
    businessId,
  };
}

/** The allowed actions without those that another one covers, the one that keeps the item first. */
export function offeredActions({ actions, status }: ModerationItem): ModerationAction[] {
  const covered = { pending: 'hide', hidden: 'dismiss' }[status];
  const order = ['approve', 'restore', 'dismiss', 'reject', 'hide'] as const;
  return order.filter((action) => actions.includes(action) && action !== covered);
}

export function actionLabel({ status }: ModerationItem, action: ModerationAction): string {
  return t(action === 'hide' && status === 'hidden' ? 'moderation.keepHidden' : `moderation.action.${action}`);
}
