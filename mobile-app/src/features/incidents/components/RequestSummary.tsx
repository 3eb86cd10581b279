import {
  convertKilogramsToPounds,
  formatDecimalDegrees,
  formatDegreesMinutes,
  type Incident,
  type NamedLocation,
  type Scene,
} from '@liftline/domain';
import { LabeledValues } from '@/components/composite/LabeledValues';
import { TitledCard } from '@/components/composite/TitledCard';
import { Column } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useCallPhone } from '@/hooks/useCallPhone';
import { getSiteNotesLabel } from '@/utils/labels';
import { formatPhone } from '@/utils/phone';
import { formatPatients } from '../incidentText';
import { HazardsNotice } from './HazardsNotice';

export type RequestDetails = Pick<
  Incident,
  | 'mode'
  | 'lat'
  | 'lng'
  | 'address'
  | 'place'
  | 'sendingHospital'
  | 'receivingHospital'
  | 'stakeholder'
  | 'scene'
  | 'contact'
  | 'transfer'
>;

export type RequestSection = 'location' | 'stakeholder' | 'scene' | 'transfer' | 'contact';

interface RequestSummaryProps {
  details: RequestDetails;
  /** Includes the hazards, which a sent incident shows at its top, and leaves out the call button. */
  isDraft?: boolean;
  /** Gives each section an Edit link. */
  onEdit?: (section: RequestSection) => void;
}

/** A neonate's weight is too coarse in whole kilograms to be stated as exact or converted. */
function formatWeight({ weightKg, ageGroup }: Scene): string | null {
  if (weightKg === null) {
    return null;
  }
  return ageGroup === 'neonate'
    ? `About ${weightKg} kg`
    : `${weightKg} kg (${Math.round(convertKilogramsToPounds(weightKg))} lb)`;
}

function LocationLines({ label, location }: { label: string; location: NamedLocation }) {
  const [title, subtitle] = [location.name, location.address].filter(Boolean);
  return (
    <Column gap="none">
      <AppText variant="secondary">{label}</AppText>
      {title ? (
        <AppText selectable variant="bodyStrong">
          {title}
        </AppText>
      ) : null}
      {subtitle ? <AppText selectable>{subtitle}</AppText> : null}
      <AppText selectable>{formatDegreesMinutes(location)}</AppText>
      <AppText selectable variant="secondary">
        {formatDecimalDegrees(location)}
      </AppText>
    </Column>
  );
}

export function RequestSummary({ details, isDraft, onEdit }: RequestSummaryProps) {
  const callPhone = useCallPhone();
  const {
    lat,
    lng,
    address,
    place,
    sendingHospital,
    receivingHospital,
    stakeholder,
    scene,
    contact,
    transfer,
  } = details;
  const createEditHandler = (section: RequestSection) => onEdit && (() => onEdit(section));

  return (
    <>
      <TitledCard icon="location" title="Location" onEdit={createEditHandler('location')}>
        {sendingHospital ? (
          <LocationLines label="Sending hospital" location={sendingHospital} />
        ) : (
          <LocationLines label="Pickup" location={{ lat, lng, address, name: place?.name ?? '' }} />
        )}
        {receivingHospital && (
          <LocationLines label="Receiving hospital" location={receivingHospital} />
        )}
      </TitledCard>

      <TitledCard icon="business" title="Stakeholder" onEdit={createEditHandler('stakeholder')}>
        <LabeledValues
          values={{
            'Requesting agency': stakeholder.agency,
            'Unit ID': stakeholder.unitId,
            'Receiving facility': stakeholder.receivingFacility,
          }}
        />
      </TitledCard>

      <TitledCard icon="medkit" title="Scene" onEdit={createEditHandler('scene')}>
        <LabeledValues
          values={{
            Patients: formatPatients(scene),
            'Weight estimate': formatWeight(scene),
          }}
        />
        <LabeledValues
          values={{
            'Chief complaint': scene.complaint,
            'Radio channel': scene.radioChannel,
            [getSiteNotesLabel(details.mode)]: scene.lzNotes,
          }}
        />
        {isDraft && <HazardsNotice hazards={scene.hazards} />}
      </TitledCard>

      {transfer && (
        <TitledCard icon="swap-horizontal" title="Transfer" onEdit={createEditHandler('transfer')}>
          <LabeledValues
            values={{
              'Accepting physician': transfer.acceptingPhysician || 'Not given',
              'Transfer notes': transfer.transferNotes,
            }}
          />
        </TitledCard>
      )}

      <TitledCard icon="call" title="Contact" onEdit={createEditHandler('contact')}>
        <LabeledValues
          values={{ 'Contact name': contact.name, 'Callback phone': formatPhone(contact.phone) }}
        />
        {!isDraft && (
          <Button
            isCompact
            variant="outline"
            icon="call"
            label="Call contact"
            onPress={() => callPhone(contact.phone)}
          />
        )}
      </TitledCard>
    </>
  );
}
