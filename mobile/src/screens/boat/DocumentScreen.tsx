import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { DocumentCard } from '../../components/boat/DocumentCard';
import { DocumentView } from '../../components/boat/DocumentView';
import { MissingRecord } from '../../components/trips/MissingRecord';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useAction } from '../../hooks/useAction';
import { useDocuments } from '../../hooks/useDocuments';
import { useGoBack } from '../../hooks/useGoBack';
import { useBoats } from '../../hooks/useSynced';
import { dotted } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screenTable';
import { removeDocument } from '../../services/documents.service';
import { askToConfirm } from '../../store/dialogs.store';
import type { BoatParams } from '.';

export default function DocumentScreen({ route }: ScreenProps<BoatParams['Document']>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { id } = route.params;
  const documents = useDocuments();
  const document = documents?.find((kept) => kept.id === id);
  const boat = useBoats()?.find((kept) => kept.id === document?.boatId)?.content;
  const [remove] = useAction(async () => {
    const question = { title: t('boat.deleteTitle'), message: t('boat.deleteMessage') };
    if (!(await askToConfirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))) return;
    goBack();
    await removeDocument(id);
  });
  if (!document) return <MissingRecord title={t('boat.document')} loading={!documents} />;

  const edit = (): void => navigation.navigate('DocumentEditor', { boatId: document.boatId, id });
  return (
    <Screen
      title={t('boat.document')}
      subtitle={dotted(boat?.name, boat?.registration)}
      scrolls={false}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button tone="tinted" icon={Pencil} className="grow" label={t('common.edit')} onPress={edit} />
          <Button tone="destructive" icon={Trash} className="grow" label={t('common.delete')} onPress={remove} />
        </View>
      }
    >
      <ScrollView contentContainerClassName="grow gap-4 p-4">
        <DocumentCard still document={document} />
        <View className="min-h-72 grow">
          <DocumentView document={document} />
        </View>
      </ScrollView>
    </Screen>
  );
}
