import type { Guide } from '@delta/shared/rules/tailoring';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Eye from 'lucide-react-native/icons/eye';
import Languages from 'lucide-react-native/icons/languages';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Accent } from '../../theme/tokens';
import { Section } from '../ui/Section';
import { LinkCard } from './LinkCard';

export const GUIDE_LOOKS: Record<Guide, { icon: LucideIcon; accent: Accent }> = {
  casting_off: { icon: ListChecks, accent: 'blue' },
  first_visit: { icon: Compass, accent: 'pink' },
  glossary: { icon: Languages, accent: 'violet' },
  river_level: { icon: Wind, accent: 'teal' },
  being_seen: { icon: Eye, accent: 'amber' },
};

export function GuideLinks({ title, guides }: { title: string; guides: readonly Guide[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={title} accent="teal">
      {guides.map((id) => (
        <LinkCard
          key={id}
          {...GUIDE_LOOKS[id]}
          title={t(`guides.${id}.title`)}
          subtitle={t(`guides.${id}.summary`)}
          onPress={() => navigation.navigate('Guide', { id })}
        />
      ))}
    </Section>
  );
}
