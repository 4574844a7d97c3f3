import type { Listing } from '@delta/shared/schemas/listing';
import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { classes } from '../../theme/classes';
import { listingLook } from '../../theme/listingLooks';
import { Card } from '../ui/Card';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';
import { useIsCramped } from '../ui/textRoom';
import { Touchable } from '../ui/Touchable';
import { ListingBadge } from './ListingBadge';

interface Props {
  listing: Listing;
  detail?: string | null;
  /** False for one that the viewer may no longer open. */
  opens?: boolean;
  trailing?: ReactNode;
}

/** A listing across the whole width, with room for actions beside and under it. */
export function ListingRow({
  listing,
  detail,
  opens = true,
  trailing,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  const { id, title, price, currency } = listing;
  const isCramped = useIsCramped();
  const Body = opens ? Touchable : View;
  return (
    <Card className="gap-2 p-3">
      <View className={classes('flex-row gap-2', !isCramped && 'items-center')}>
        <Body
          {...(opens && { onPress: () => navigation.navigate('Listing', { id }) })}
          className={classes('flex-1 gap-3', !isCramped && 'flex-row items-center')}
        >
          <Photo url={listing.photoUrls[0]} {...listingLook(listing)} className="h-20 w-20 rounded-control" />
          <View className="shrink grow gap-0.5">
            <Text numberOfLines={isCramped ? undefined : 2}>{title}</Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="strong">{format.money(price, currency)}</Text>
              <View>
                <ListingBadge listing={listing} />
              </View>
            </View>
            {detail ? <Text variant="caption">{detail}</Text> : null}
          </View>
        </Body>
        {trailing}
      </View>
      {children}
    </Card>
  );
}
