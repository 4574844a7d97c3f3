import { useFocusEffect, useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Sailboat from 'lucide-react-native/icons/sailboat';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BoatSummary } from '../../components/boat/BoatSummary';
import { DocumentCard } from '../../components/boat/DocumentCard';
import { Button } from '../../components/ui/Button';
import { Chip, ChipRow } from '../../components/ui/Chip';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { EmptyState, Skeleton } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useDocuments } from '../../hooks/useDocuments';
import { useBoats } from '../../hooks/useSynced';
import { syncDocuments } from '../../services/documents.service';
import { syncRecords } from '../../services/sync.service';

export default function MyBoatScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const boats = useBoats();
  const [chosenId, setChosenId] = useState<string>();
  // The boats that there were when "add" was tapped, so that the new one is the one shown on return.
  const [earlierIds, setEarlierIds] = useState<string[]>();
  useFocusEffect(useCallback(() => void Promise.all([syncRecords(), syncDocuments()]), []));

  const added = earlierIds && boats?.find(({ id }) => !earlierIds.includes(id));
  const boat = added ?? boats?.find(({ id }) => id === chosenId) ?? boats?.[0];
  function choose(id: string): void {
    setChosenId(id);
    setEarlierIds(undefined);
  }
  function addBoat(): void {
    setEarlierIds(boats?.map(({ id }) => id));
    navigation.navigate('BoatEditor');
  }

  return (
    <Screen title={t('boat.title')} subtitle={t('boat.subtitle')}>
      {!boats && <Skeleton />}
      {boats?.length === 0 && (
        <EmptyState
          icon={Sailboat}
          title={t('boat.empty')}
          message={t('boat.emptyHint')}
          action={{ label: t('boat.addFirst'), onPress: addBoat }}
        />
      )}
      {boats && boats.length > 1 && (
        <ChipRow className="-mx-4">
          {boats.map(({ id, content }) => (
            <Chip key={id} label={content.name} selected={id === boat?.id} onPress={() => choose(id)} />
          ))}
        </ChipRow>
      )}
      {boat && (
        <>
          <BoatSummary boat={boat} />
          <Documents boatId={boat.id} />
          <Button tone="plain" icon={Plus} label={t('boat.addAnother')} onPress={addBoat} />
        </>
      )}
    </Screen>
  );
}

function Documents({ boatId }: { boatId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const documents = useDocuments()?.filter((document) => document.boatId === boatId);
  const add = { label: t('boat.addDocument'), onPress: () => navigation.navigate('DocumentEditor', { boatId }) };
  return (
    <Section title={t('boat.documents')} accent="amber">
      {!documents && <Skeleton rows={2} />}
      {documents?.map((document) => (
        <DocumentCard key={document.id} document={document} />
      ))}
      {documents?.length === 0 ? (
        <EmptyState icon={FileText} title={t('boat.noDocuments')} message={t('boat.noDocumentsHint')} action={add} />
      ) : (
        <>
          <Button tone="dashed" icon={Plus} {...add} />
          <Text variant="caption">{t('boat.privacy')}</Text>
        </>
      )}
    </Section>
  );
}
