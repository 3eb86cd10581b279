import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollRow } from '@/components/layout/Flex';
import { Chip } from '@/components/ui/Chip';
import { formatPhone } from '@/utils/phone';
import { useRecentRequestValues } from '../../hooks/useRecentRequestValues';
import { useRequestFormContext } from '../../hooks/useRequestForm';
import type { CrewValues } from '../../requestValues';

const FORM_FIELD_NAMES = {
  unitId: 'stakeholder.unitId',
  radioChannel: 'scene.radioChannel',
  contactName: 'contact.name',
  contactPhone: 'contact.phone',
} as const;

const SUGGESTION_COUNT = 4;

/** Offers the user's recent values of a field that was not prefilled. */
export function RecentValueChips({ field }: { field: keyof CrewValues }) {
  const { control, setValue } = useRequestFormContext();
  const name = FORM_FIELD_NAMES[field];
  const currentValue = useWatch({ control, name });
  // Chips that vanished with the first typed letter would move the field under the user's finger.
  const [wasPrefilled] = useState(currentValue !== '');
  const recentTexts = useRecentRequestValues().recentValues.map((values) =>
    field === 'contactPhone' ? formatPhone(values[field]) : values[field],
  );
  const suggestions = [...new Set(recentTexts.filter(Boolean))].slice(0, SUGGESTION_COUNT);

  if (wasPrefilled || suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollRow>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          icon="time-outline"
          role="radio"
          isSelected={suggestion === currentValue}
          label={suggestion}
          onPress={() => setValue(name, suggestion, { shouldValidate: true, shouldDirty: true })}
        />
      ))}
    </ScrollRow>
  );
}
