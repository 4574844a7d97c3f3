import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAudience } from '../../hooks/useAudience';
import { Choice } from '../form/ChoiceField';
import { Card } from '../ui/Card';
import { DockCard } from './DockCard';

export function AudienceSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Choice {...useAudience()} hint={t('audience.effect')} />
      </Card>
      <DockCard />
    </>
  );
}
