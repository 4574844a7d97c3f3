import type { User } from '@delta/shared/schemas/account';
import { useNavigation } from '@react-navigation/native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Heart from 'lucide-react-native/icons/heart';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Sailboat from 'lucide-react-native/icons/sailboat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../ui/Section';
import { Menu, MenuRow } from './Menu';

/** The way to everything that an account holds, and to a moderator's work. */
export function OwnLinks({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      {user.role === 'moderator' && (
        <Menu>
          <MenuRow
            icon={ShieldCheck}
            accent="violet"
            label={t('profile.moderation')}
            onPress={() => navigate('Moderation')}
          />
          <MenuRow
            icon={PhoneCall}
            accent="red"
            label={t('profile.emergencyContacts')}
            onPress={() => navigate('EmergencyContacts')}
          />
        </Menu>
      )}
      <Section title={t('profile.mine')}>
        <Menu>
          <MenuRow icon={Tag} accent="amber" label={t('profile.listings')} onPress={() => navigate('MyListings')} />
          <MenuRow icon={Star} accent="violet" label={t('profile.reviews')} onPress={() => navigate('MyReviews')} />
          <MenuRow icon={Heart} accent="pink" label={t('profile.favorites')} onPress={() => navigate('Favorites')} />
          <MenuRow icon={Sailboat} accent="teal" label={t('profile.boat')} onPress={() => navigate('MyBoat')} />
          {user.role !== 'boater' && (
            <MenuRow
              icon={BriefcaseBusiness}
              accent="green"
              label={t('profile.businesses')}
              onPress={() => navigate('MyBusinesses')}
            />
          )}
          <MenuRow
            icon={CirclePlus}
            accent="blue"
            label={t('profile.registerBusiness')}
            onPress={() => navigate('BusinessEditor')}
          />
        </Menu>
      </Section>
    </>
  );
}
