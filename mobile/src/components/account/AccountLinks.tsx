import type { User } from '@delta/shared/schemas/account';
import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { downloadMyData } from '../../services/account.service';
import { Section } from '../ui/Section';
import { Menu, MenuRow } from './Menu';
import { NameSheet } from './NameSheet';

export function AccountLinks({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [isRenaming, setRenaming] = useState(false);
  const [download, isDownloading] = useAction(downloadMyData);
  return (
    <Section title={t('profile.account')} accent="violet">
      <Menu>
        <MenuRow icon={UserPen} accent="slate" label={t('profile.changeName')} onPress={() => setRenaming(true)} />
        <MenuRow
          icon={KeyRound}
          accent="slate"
          label={t('password.change')}
          onPress={() => navigate('ChangePassword')}
        />
        <MenuRow icon={UserX} accent="slate" label={t('block.title')} onPress={() => navigate('Blocked')} />
        <MenuRow icon={Download} accent="slate" label={t('profile.download')} busy={isDownloading} onPress={download} />
        <MenuRow icon={Trash} accent="red" label={t('deletion.title')} onPress={() => navigate('DeleteAccount')} />
      </Menu>
      {isRenaming && <NameSheet user={user} onClose={() => setRenaming(false)} />}
    </Section>
  );
}
