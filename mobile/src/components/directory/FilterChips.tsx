import { zonesOf } from '@delta/shared/rules/directory';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sailboat from 'lucide-react-native/icons/sailboat';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBusinesses } from '../../hooks/useBusinesses';
import type { DirectoryFilters } from '../../hooks/useDirectory';
import { Chip, ChipRow } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';

const WHOLE_DIRECTORY = { section: 'directory' } as const;
const SWITCHES = [
  { name: 'openNow', icon: Clock },
  { name: 'comesToBoat', icon: Sailboat },
] as const;

interface Props {
  filters: DirectoryFilters;
  onChange(filters: DirectoryFilters): void;
}

export const FilterChips = memo(function FilterChips({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [choosingZone, setChoosingZone] = useState(false);
  function chooseZone(zone: string | undefined): void {
    setChoosingZone(false);
    onChange({ ...filters, zone });
  }
  return (
    <>
      <ChipRow>
        {SWITCHES.map(({ name, icon }) => (
          <Chip
            key={name}
            role="checkbox"
            icon={icon}
            label={t(`directory.${name}`)}
            selected={filters[name]}
            onPress={() => onChange({ ...filters, [name]: !filters[name] || undefined })}
          />
        ))}
        <Chip
          role="button"
          icon={MapPin}
          label={filters.zone ?? t('directory.zone')}
          selected={filters.zone !== undefined}
          onPress={() => setChoosingZone(true)}
        />
      </ChipRow>
      {choosingZone && (
        <Sheet title={t('directory.zone')} onClose={() => setChoosingZone(false)}>
          <ZoneChoice zone={filters.zone} onChoose={chooseZone} />
        </Sheet>
      )}
    </>
  );
});

function ZoneChoice({ zone, onChoose }: { zone?: string; onChoose(zone?: string): void }): ReactElement {
  const { t } = useTranslation();
  const zones = zonesOf(useBusinesses(WHOLE_DIRECTORY).items ?? []);
  return (
    <View role="radiogroup" aria-label={t('directory.zone')} className="flex-row flex-wrap gap-2">
      <Chip label={t('directory.anyZone')} selected={!zone} onPress={() => onChoose()} />
      {zones.map((name) => (
        <Chip key={name} label={name} selected={name === zone} onPress={() => onChoose(name)} />
      ))}
    </View>
  );
}
