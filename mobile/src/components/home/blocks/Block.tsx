import type { Point } from '@delta/shared/rules/geo';
import type { BusinessDetail } from '@delta/shared/schemas/business';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Accent } from '../../../theme/tokens';
import { BusinessCard } from '../../business/BusinessCard';
import { Section } from '../../ui/Section';

interface Props {
  title: string;
  accent: Accent;
  onSeeAll?(): void;
}

export function Block({ onSeeAll, ...section }: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslation();
  return <Section {...section} action={onSeeAll && { label: t('common.seeAll'), onPress: onSeeAll }} />;
}

export function BusinessBlock({
  businesses,
  from,
  ...block
}: Props & { businesses: readonly BusinessDetail[]; from?: Point | null }): ReactElement | null {
  if (!businesses.length) return null;
  return (
    <Block {...block}>
      {businesses.map((business) => (
        <BusinessCard key={business.id} business={business} from={from} />
      ))}
    </Block>
  );
}
