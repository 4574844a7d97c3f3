import { breakdownHelpers } from '@delta/shared/rules/emergency';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { usePosition } from '../../hooks/usePosition';
import { dotted } from '../../i18n/format';
import { useCatalog } from '../../store/catalog.store';
import { CATEGORY_LOOKS } from '../../theme/categoryLooks';
import { OpeningLine } from '../business/OpeningLine';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { CallCard } from './CallCard';

/** Businesses from the stored catalogue, under a heading of their own so that nobody takes them for rescuers. */
export function BrokenDown(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const catalog = useCatalog();
  const position = usePosition();
  const now = useNow();
  const helpers = useMemo(() => breakdownHelpers(catalog.businesses.all(), position, now), [catalog, position, now]);
  return (
    <Section title={t('emergency.brokenDown')}>
      <Text variant="detail">{t(helpers.length ? 'emergency.notRescuers' : 'emergency.noHelpers')}</Text>
      {helpers.map(({ business: { id, name, category, zone, hours }, phone, km }) => (
        <CallCard
          key={id}
          {...CATEGORY_LOOKS[category]}
          title={name}
          subtitle={dotted(t(`category.${category}`), km === null ? zone : format.distance(km))}
          phone={phone}
          spokenLabel={dotted(t('contact.callName', { name }), t(`category.${category}`))}
        >
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <OpeningLine hours={hours} />
          </View>
        </CallCard>
      ))}
    </Section>
  );
}
