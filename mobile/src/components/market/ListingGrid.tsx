import type { Listing } from '@delta/shared/schemas/listing';
import type { ReactElement } from 'react';
import type { ListSource } from '../../hooks/useApi';
import { List } from '../ui/List';
import type { EmptyStateProps } from '../ui/States';
import { ListingCard } from './ListingCard';
import { useListingColumns } from './useListingColumns';

interface Props {
  source: ListSource<Listing>;
  header: ReactElement;
  empty: EmptyStateProps;
}

export function ListingGrid(props: Props): ReactElement {
  const columns = useListingColumns();
  return <List {...props} columns={columns} renderItem={(listing) => <ListingCard listing={listing} />} />;
}
