import type { Listing, ListingFields } from '@harupum/domain/listing';
import type { Project } from '@harupum/domain/project';
import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { ChipsField } from '@/components/common/form/ChipsField';
import { DiscardChangesGuard } from '@/components/common/form/DiscardChangesGuard';
import { MoneyField } from '@/components/common/form/MoneyField';
import { PickerField } from '@/components/common/form/PickerField';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { SwitchField } from '@/components/common/form/SwitchField';
import { TextField } from '@/components/common/form/TextField';
import { Screen } from '@/components/common/Screen';
import {
  createListingFormValues,
  listingFormSchema,
} from '@/components/listings/listingFormSchema';
import { getRegionOptions, getTradeOptions } from '@/components/listings/listingOptions';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDisplayLanguage } from '@/hooks/useDisplayLanguage';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { saveListing } from '@/store/listings/listingThunks';
import { WEEKDAYS_FROM_MONDAY } from '@/utils/formatListing';

interface ListingFormProps {
  project: Project;
  /** Null creates the project's listing. */
  listing: Listing | null;
}

export function ListingForm({ project, listing }: ListingFormProps) {
  const { t } = useTranslation(['listings', 'common']);
  const language = useDisplayLanguage();
  const { formatWeekday } = useFormat();
  const dispatch = useAppDispatch();
  const { createId } = useDeviceServices();
  // One id for the screen's lifetime, so that a retry after a lost response is an update.
  const [newListingId] = useState(createId);
  const [initialValues] = useState(() => createListingFormValues(project.id, listing));

  async function submitListing(fields: ListingFields): Promise<void> {
    await dispatch(saveListing(listing?.id ?? newListingId, fields));
    toast.success(t(fields.open && !listing?.open ? 'form.published' : 'common:saved'));
    router.dismissTo({ pathname: '/project/[id]', params: { id: project.id, tab: 'team' } });
  }

  const form = useSchemaForm({ schema: listingFormSchema, initialValues, onSubmit: submitListing });
  const isPublishing = form.values.open && !listing?.open;

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('recruiting.title')}
        subtitle={project.name}
        footer={<SubmitButton label={t(isPublishing ? 'form.publish' : 'common:save')} />}
      >
        <Card>
          <SwitchField name="open" label={t('form.open')} hint={t('form.openHint')} />
        </Card>
        <Card gap="lg">
          <PickerField name="trade" label={t('trade')} options={getTradeOptions(language)} />
          <PickerField name="region" label={t('region')} options={getRegionOptions(language)} />
          <MoneyField name="payMinKrw" label={t('form.payMin')} />
          <MoneyField name="payMaxKrw" label={t('form.payMax')} />
          <ChipsField
            name="workDays"
            label={t('workDays')}
            options={WEEKDAYS_FROM_MONDAY.map((value) => ({ value, label: formatWeekday(value) }))}
          />
          <TextField
            name="description"
            label={t('description')}
            placeholder={t('form.descriptionPlaceholder')}
            optional
            multiline
          />
        </Card>
        <Banner icon="eye" message={t('form.notice')} />
        <DiscardChangesGuard />
      </Screen>
    </FormikProvider>
  );
}
