import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AboutLinks } from '../../components/account/AboutLinks';
import { AccountCard } from '../../components/account/AccountCard';
import { AccountLinks } from '../../components/account/AccountLinks';
import { DeletionNotice } from '../../components/account/DeletionNotice';
import { DisplaySettings } from '../../components/account/DisplaySettings';
import { OwnLinks } from '../../components/account/OwnLinks';
import { SignOutButton } from '../../components/account/SignOutButton';
import { OfflineReadiness } from '../../components/emergency/OfflineReadiness';
import { AudienceSettings } from '../../components/home/AudienceSettings';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { deletionWaits } from '../../store/deletion.store';
import { useUser } from '../../store/session.store';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const isLeaving = deletionWaits.useValue();
  return (
    <Screen title={t('tabs.Profile')} subtitle={t('profile.subtitle')}>
      <AccountCard />
      {isLeaving && <DeletionNotice />}
      {user && <OwnLinks user={user} />}
      <Section title={t('profile.preferences')} accent="teal">
        <AudienceSettings />
        <DisplaySettings />
      </Section>
      <OfflineReadiness />
      {user && <AccountLinks key={user.id} user={user} />}
      <AboutLinks />
      {user && <SignOutButton />}
    </Screen>
  );
}
