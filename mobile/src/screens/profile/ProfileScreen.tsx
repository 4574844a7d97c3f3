import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountCard } from '../../components/account/AccountCard';
import { DisplaySettings } from '../../components/account/DisplaySettings';
import { OwnLinks } from '../../components/account/OwnLinks';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { useUser } from '../../store/session.store';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen title={t('tabs.Profile')} subtitle={t('profile.subtitle')}>
      <AccountCard />
      {user && <OwnLinks user={user} />}
      <Section title={t('profile.preferences')} accent="teal">
        <DisplaySettings />
      </Section>
      {user && <SignOutButton />}
    </Screen>
  );
}
