import { coordinatesSchema, organizationSettingsSchema } from '@liftline/domain';
import { FormNameField, FormPhoneField } from '@/components/composite/FormFields';
import { ListRow } from '@/components/composite/ListRow';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useSession } from '@/providers/userScope';
import { joinParts } from '@/utils/formatText';
import { ORGANIZATION_KIND_LABELS } from '@/utils/labels';
import { formatPhone } from '@/utils/phone';
import { AdminFormLayout } from '../components/AdminFormLayout';
import { useOrganizationLinks, useOrganizationUpdate } from '../hooks/useOrganization';
import { usePositionField } from '../hooks/usePositionField';

const KIND_ICONS = {
  agency: 'ground',
  hospital: 'hospital',
  transport_company: 'headset',
} as const;

const organizationFormSchema = organizationSettingsSchema
  .pick({ name: true, dispatchPhone: true })
  .extend({ position: coordinatesSchema })
  .transform(({ position, ...fields }) => ({
    ...fields,
    baseLat: position.lat,
    baseLng: position.lng,
  }));

function LinkedOrganizations() {
  const linksQuery = useOrganizationLinks();
  if (!linksQuery.data) {
    return <QueryFallback query={linksQuery} />;
  }
  return (
    <Card isList>
      {linksQuery.data.length === 0 && (
        <ListRow
          leading={<IconTile icon="unlink" tone="warning" />}
          title="No links yet"
          subtitle="Requests go only between linked organizations."
        />
      )}
      {linksQuery.data.map(({ id, name, kind, dispatchPhone }) => (
        <ListRow
          key={id}
          leading={<IconTile icon={KIND_ICONS[kind]} />}
          title={name}
          subtitle={joinParts(ORGANIZATION_KIND_LABELS[kind], formatPhone(dispatchPhone))}
        />
      ))}
    </Card>
  );
}

export function OrganizationScreen() {
  const { name, kind, dispatchPhone, baseLat, baseLng } = useSession().organization;
  const update = useOrganizationUpdate();
  const { form, control, submitForm, formError } = useSchemaForm({
    schema: organizationFormSchema,
    defaultValues: { name, dispatchPhone, position: { lat: baseLat, lng: baseLng } },
    mutation: update,
  });
  const { positionField, positionPicker } = usePositionField(control, 'position', {
    label: 'Base position',
    isRequired: true,
    hint: 'The map opens here when a phone has no location.',
  });
  useUnsavedChangesGuard({ hasChanges: form.formState.isDirty, isDone: update.isSuccess });

  if (positionPicker) {
    return positionPicker;
  }
  return (
    <AdminFormLayout
      title="Organization"
      subtitle={ORGANIZATION_KIND_LABELS[kind]}
      isSaving={update.isPending}
      saveError={formError}
      onSave={submitForm}
    >
      <Card>
        <FormNameField control={control} name="name" label="Name" isRequired returnKeyType="next" />
        <FormPhoneField
          control={control}
          name="dispatchPhone"
          label="Dispatch phone"
          isRequired
          hint="Linked organizations call this number."
        />
        {positionField}
      </Card>
      <SectionLabel>Linked organizations</SectionLabel>
      <LinkedOrganizations />
      <AppText variant="secondary" align="center">
        To add or remove a link, ask your Liftline operator.
      </AppText>
    </AdminFormLayout>
  );
}
