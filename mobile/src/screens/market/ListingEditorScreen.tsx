import { SELLER_LIFECYCLE } from '@delta/shared/rules/listings';
import type { Listing } from '@delta/shared/schemas/listing';
import { MAX_PAGE_SIZE } from '@delta/shared/schemas/query';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Form, SubmitButton } from '../../components/form/Form';
import { ListingFields } from '../../components/market/ListingFields';
import { SellerActions } from '../../components/market/SellerActions';
import { Notice } from '../../components/ui/Badge';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Pending } from '../../components/ui/States';
import { useApiList } from '../../hooks/useApi';
import { useGoBack } from '../../hooks/useGoBack';
import { useListingForm } from '../../hooks/useListingForm';
import { useListing } from '../../hooks/useListings';
import type { ScreenProps } from '../../navigation/screenTable';
import { showToast } from '../../store/dialogs.store';
import { useUser } from '../../store/session.store';
import type { MarketParams } from '.';

export default function ListingEditorScreen({ route }: ScreenProps<MarketParams['ListingEditor']>): ReactElement {
  const { t } = useTranslation();
  const userId = useUser()?.id;
  const isEdit = route.params?.id !== undefined;
  const sourceId = route.params?.id ?? route.params?.copyOf;
  const remote = useListing(sourceId);
  const source = remote.data;
  const title = t(isEdit ? 'listingEditor.editTitle' : 'listingEditor.newTitle');
  const refusal =
    source &&
    (source.sellerId !== userId
      ? t('errors.not_owner')
      : isEdit && !SELLER_LIFECYCLE[source.status].editable && t('listing.whyNotShown.sold'));
  if (refusal || (sourceId && !source))
    return (
      <Screen title={title}>{refusal ? <Notice tone="warning" message={refusal} /> : <Pending {...remote} />}</Screen>
    );
  return <ListingEditor key={`${isEdit}${sourceId}`} {...{ title, source, isEdit }} />;
}

interface Props {
  title: string;
  source: Listing | undefined;
  isEdit: boolean;
}

function ListingEditor({ title, source, isEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const businesses = useApiList('myBusinesses', { query: { limit: MAX_PAGE_SIZE } }).items ?? [];
  const form = useListingForm({
    source,
    isEdit,
    businesses,
    onSaved({ id }) {
      showToast(t(isEdit ? 'listingEditor.saved' : 'listingEditor.published'));
      // A slow save may end after the user has moved on, perhaps to an emergency.
      if (!navigation.isFocused()) return;
      if (isEdit) goBack();
      else navigation.dispatch(StackActions.replace('Listing', { id }));
    },
  });
  function leaveIfClosed(outcome: string): void {
    if (outcome === 'sold') goBack();
    if (outcome === 'deleted')
      navigation.dispatch(StackActions.pop(wasOpenedFromListing(navigation.getState()?.routes) ? 2 : 1));
  }
  return (
    <Screen
      title={title}
      footer={<SubmitButton form={form} label={t(isEdit ? 'common.save' : 'listingEditor.publish')} />}
    >
      <Form form={form}>
        <ListingFields businesses={businesses} />
      </Form>
      {isEdit && source && (
        <Section title={t('myListings.manage')} accent="slate">
          <SellerActions listing={source} onDone={leaveIfClosed} />
        </Section>
      )}
    </Screen>
  );
}

function wasOpenedFromListing(stack: readonly { name: string }[] = []): boolean {
  return stack[stack.length - 2]?.name === 'Listing';
}
