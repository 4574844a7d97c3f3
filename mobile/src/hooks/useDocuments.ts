import { DOCUMENT_KINDS } from '@delta/shared/schemas/document';
import { useMemo } from 'react';
import { useDocumentState, type KeptDocument } from '../store/documents.store';
import { useBoats } from './useSynced';

/** The documents of all the account's boats, by kind and then newest first. Undefined until the device has been read. */
export function useDocuments(): KeptDocument[] | undefined {
  const documents = useDocumentState((state) => state.documents);
  const boats = useBoats();
  return useMemo(() => {
    if (!documents || !boats) return undefined;
    return Object.values(documents)
      .filter(({ waiting, boatId }) => waiting !== 'removal' && boats.some((boat) => boat.id === boatId))
      .sort(
        (a, b) =>
          DOCUMENT_KINDS.indexOf(a.kind) - DOCUMENT_KINDS.indexOf(b.kind) || b.uploadedAt.localeCompare(a.uploadedAt),
      );
  }, [documents, boats]);
}
