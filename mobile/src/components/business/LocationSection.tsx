import type { BusinessDetail } from '@delta/shared/schemas/business';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../i18n/format';
import { openInMaps } from '../../services/maps.service';
import { DeltaMap } from '../map/DeltaMap';
import { PlaceFacts } from '../places/PlaceFacts';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

/** Nothing for an imported business that still waits for its pin. */
export function LocationSection({ business }: { business: BusinessDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { id, name, category, address, zone, lat, lng } = business;
  const pins = useMemo(
    () => (lat === null || lng === null ? [] : [{ id, label: name, category, lat, lng }]),
    [id, name, category, lat, lng],
  );
  if (lat === null || lng === null) return null;
  const whereabouts = dotted(address, zone);
  return (
    <Section
      title={t('business.location')}
      accent="green"
      action={{ label: t('business.openInMaps'), onPress: () => openInMaps({ lat, lng }, name) }}
    >
      {whereabouts ? <Text selectable>{whereabouts}</Text> : null}
      <DeltaMap still framing="pins" pins={pins} className="h-48 rounded-panel" />
      <PlaceFacts business={{ ...business, lat, lng }} />
    </Section>
  );
}
