import type { Language } from '@delta/shared/schemas/common';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { choosePreference } from '../../services/preferences.service';
import { preferences, type Preferences } from '../../store/preferences.store';
import { Choice } from '../form/ChoiceField';
import { Card } from '../ui/Card';

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const scheme = preferences.useValue((chosen) => chosen.scheme);
  return (
    <Card>
      <Choice<Language>
        label={t('profile.language')}
        options={[
          { value: 'es', label: t('profile.languages.es') },
          { value: 'en', label: t('profile.languages.en') },
        ]}
        value={language}
        onChange={(value) => void choosePreference('language', value)}
      />
      <Choice<Preferences['scheme']>
        label={t('profile.scheme')}
        options={[
          { value: null, label: t('profile.schemes.device') },
          { value: 'light', label: t('profile.schemes.light'), icon: Sun },
          { value: 'dark', label: t('profile.schemes.dark'), icon: Moon },
        ]}
        value={scheme}
        onChange={(value) => void preferences.update((chosen) => ({ ...chosen, scheme: value }))}
      />
    </Card>
  );
}
