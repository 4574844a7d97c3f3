import type { Listing } from '@delta/shared/schemas/listing';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ListSource } from '../../hooks/useApi';
import { COLUMN_WIDTH } from '../../theme/tokens';
import { List } from '../ui/List';
import type { EmptyStateProps } from '../ui/States';
import { ListingCard } from './ListingCard';

/** With text larger than this, a price no longer fits half a phone's width. */
const LARGE_TEXT = 1.3;

interface Props {
  source: ListSource<Listing>;
  header: ReactElement;
  empty: EmptyStateProps;
}

export function ListingGrid(props: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columns = (width >= COLUMN_WIDTH ? 3 : 2) - Number(fontScale > LARGE_TEXT);
  return <List {...props} columns={columns} renderItem={(listing) => <ListingCard listing={listing} />} />;
}
