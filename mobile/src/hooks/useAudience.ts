import { AUDIENCES, type Audience } from '@delta/shared/schemas/account';
import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Camera from 'lucide-react-native/icons/camera';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useTranslation } from 'react-i18next';
import { choosePreference } from '../services/preferences.service';
import { audienceAsked, preferences } from '../store/preferences.store';

const ICONS: Record<Audience, LucideIcon> = { boater: Anchor, tourist: Camera, river_user: Waves };

interface AudienceChoice {
  label: string;
  options: { value: Audience; label: string; icon: LucideIcon }[];
  value: Audience | null;
  onChange(audience: Audience | null): void;
}

/** The props of any control that switches the audience. */
export function useAudience(): AudienceChoice {
  const { t } = useTranslation();
  return {
    label: t('audience.question'),
    options: AUDIENCES.map((value) => ({ value, label: t(`audience.name.${value}`), icon: ICONS[value] })),
    value: preferences.useValue((chosen) => chosen.audience),
    onChange: (audience) =>
      void Promise.all([choosePreference('audience', audience), audienceAsked.update(() => true)]),
  };
}
