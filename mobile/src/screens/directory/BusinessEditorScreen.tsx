import { CATEGORIES, type Category } from '@delta/shared/rules/sections';
import { businessInputSchema, ownerlessBusinessInputSchema, type BusinessDetail } from '@delta/shared/schemas/business';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusNotice } from '../../components/business/StatusNotice';
import { BusinessFields } from '../../components/businessEditor/BusinessFields';
import { businessInput, businessValues } from '../../components/businessEditor/businessValues';
import { EditableBusiness } from '../../components/businessEditor/EditableBusiness';
import { Form, SubmitButton } from '../../components/form/Form';
import { FleetSection } from '../../components/rentals/FleetSection';
import { Notice } from '../../components/ui/Badge';
import { DeleteButton } from '../../components/ui/DeleteButton';
import { Screen } from '../../components/ui/Screen';
import { useForm } from '../../hooks/useForm';
import { useGoBack } from '../../hooks/useGoBack';
import type { ScreenProps } from '../../navigation/screenTable';
import { api } from '../../services/api';
import { formPhotos, releasePhotos, uploadedUrls } from '../../services/photos.service';
import { refreshAccount } from '../../services/preferences.service';
import { showToast } from '../../store/dialogs.store';
import { useUser } from '../../store/session.store';
import type { DirectoryParams } from '.';

export default function BusinessEditorScreen({ route }: ScreenProps<DirectoryParams['BusinessEditor']>): ReactElement {
  const { t } = useTranslation();
  const isModerator = useUser()?.role === 'moderator';
  const { id, ownerless, category } = route.params ?? {};
  if (!id) {
    const preset = CATEGORIES.find((name) => name === category);
    return <BusinessForm category={preset} isOwnerless={isModerator && ownerless === 'true'} />;
  }
  return (
    <EditableBusiness id={id} title={t('businessEditor.editTitle')}>
      {(business) => (
        // The key restarts the form when the server's copy turns out newer than the stored one.
        <BusinessForm
          key={JSON.stringify([businessValues(business), business.photoUrls])}
          business={business}
          isOwnerless={!business.hasOwner}
        />
      )}
    </EditableBusiness>
  );
}

interface FormProps {
  business?: BusinessDetail;
  /** What a new business starts as. */
  category?: Category;
  isOwnerless: boolean;
}

function BusinessForm({ business, category, isOwnerless }: FormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const needsApproval = !isOwnerless && (!business || business.status === 'rejected');
  const form = useForm({
    schema: isOwnerless ? ownerlessBusinessInputSchema : businessInputSchema,
    draftName: `business.${business?.id ?? (isOwnerless ? 'ownerless' : 'new')}`,
    initialValues: { ...businessValues(business ?? { category }), photos: formPhotos(business?.photoUrls ?? []) },
    toInput: (values) => businessInput(values),
    async onSubmit(input, { idempotencyKey, values: { photos } }) {
      const body = { ...input, photoUrls: await uploadedUrls(photos) };
      if (business) {
        await api.updateBusiness({ params: { id: business.id }, body });
        goBack();
      } else {
        const create = isOwnerless ? api.addOwnerlessBusiness : api.createBusiness;
        const { id } = await create({ body }, { idempotencyKey });
        // A first business changes the account's role.
        void refreshAccount();
        navigation.dispatch(StackActions.replace('Business', { id }));
      }
      void releasePhotos(photos);
      showToast(t(needsApproval ? 'businessEditor.sent' : 'businessEditor.saved'));
    },
  });
  const newTitle = isOwnerless ? 'businessEditor.ownerlessTitle' : 'businessEditor.newTitle';
  return (
    <Screen
      title={t(business ? 'businessEditor.editTitle' : newTitle)}
      subtitle={business?.name}
      footer={<SubmitButton form={form} label={t(needsApproval ? 'businessEditor.submit' : 'common.save')} />}
    >
      {business && <StatusNotice business={business} />}
      <Form form={form}>
        <BusinessFields id={business?.id} />
      </Form>
      {form.formik.values.category === 'rental' &&
        (business?.category === 'rental' ? (
          <FleetSection business={business} editable />
        ) : (
          <Notice message={t('rentals.fleetAfterSaving')} />
        ))}
      {business?.hasOwner && <RemoveButton business={business} />}
    </Screen>
  );
}

function RemoveButton({ business }: { business: BusinessDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name } = business;
  async function remove(): Promise<void> {
    await api.deleteBusiness({ params: { id } });
    navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
  }
  return (
    <DeleteButton
      label={t('businessEditor.delete')}
      question={t('businessEditor.deleteQuestion', { name })}
      warning={t('businessEditor.deleteWarning')}
      onDelete={remove}
    />
  );
}
