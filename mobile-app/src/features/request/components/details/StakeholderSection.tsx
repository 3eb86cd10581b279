import { MAX_NAME_LENGTH } from '@liftline/domain';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { FormTextField } from '@/components/composite/FormFields';
import { LabeledValues } from '@/components/composite/LabeledValues';
import { TitledCard } from '@/components/composite/TitledCard';
import { ScrollRow } from '@/components/layout/Flex';
import { Chip } from '@/components/ui/Chip';
import { useBasePosition } from '@/features/location/hooks/useBasePosition';
import { usePlaceSearch } from '@/features/location/hooks/usePlaceSearch';
import { SEARCH_DELAY_MS } from '@/hooks/useSearchText';
import { useRequestFormContext } from '../../hooks/useRequestForm';
import { RecentValueChips } from './RecentValueChips';

/** Offers the saved hospitals that match the typed facility, or else the nearest to the scene. */
function HospitalChips() {
  const { control, setValue } = useRequestFormContext();
  const basePosition = useBasePosition();
  const [pin, facility] = useWatch({ control, name: ['pin', 'stakeholder.receivingFacility'] });
  const [searchText] = useDebounce(facility.trim(), SEARCH_DELAY_MS);
  const matchingHospitals =
    usePlaceSearch(searchText, pin ?? basePosition).results?.hospitals ?? [];
  const nearestHospitals = usePlaceSearch('', pin ?? basePosition).results?.hospitals ?? [];
  const hospitals = matchingHospitals.length > 0 ? matchingHospitals : nearestHospitals;

  if (hospitals.length === 0) {
    return null;
  }
  return (
    <ScrollRow>
      {hospitals.map(({ id, name }) => (
        <Chip
          key={id}
          icon="hospital"
          role="radio"
          isSelected={name === facility}
          label={name}
          onPress={() =>
            setValue('stakeholder.receivingFacility', name, {
              shouldValidate: true,
              shouldDirty: true,
            })
          }
        />
      ))}
    </ScrollRow>
  );
}

/** Starts as a summary, because its values are usually right already. */
export function StakeholderSection({ isInitiallyExpanded }: { isInitiallyExpanded: boolean }) {
  const { control, getValues } = useRequestFormContext();
  const { errors } = useFormState({ control });
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { type, stakeholder } = getValues();

  if (errors.stakeholder && !isExpanded) {
    setIsExpanded(true);
  }
  if (!isExpanded) {
    return (
      <TitledCard icon="business" title="Stakeholder" onEdit={() => setIsExpanded(true)}>
        <LabeledValues
          values={{
            'Requesting agency': stakeholder.agency,
            'Unit ID': stakeholder.unitId || 'Not given',
            'Receiving facility':
              type === 'scene' && (stakeholder.receivingFacility || 'Not given'),
          }}
        />
      </TitledCard>
    );
  }
  return (
    <TitledCard icon="business" title="Stakeholder">
      <FormTextField
        control={control}
        name="stakeholder.agency"
        label="Requesting agency"
        autoCapitalize="words"
        returnKeyType="next"
      />
      <FormTextField
        control={control}
        name="stakeholder.unitId"
        label="Unit ID"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        shortcuts={<RecentValueChips field="unitId" />}
      />
      {type === 'scene' && (
        <FormTextField
          control={control}
          name="stakeholder.receivingFacility"
          label="Receiving facility"
          placeholder="Search or type a hospital"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
          shortcuts={<HospitalChips />}
        />
      )}
    </TitledCard>
  );
}
