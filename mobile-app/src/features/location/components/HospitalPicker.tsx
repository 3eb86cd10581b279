import { zodResolver } from '@hookform/resolvers/zod';
import { unlistedHospitalSchema, type NamedLocation } from '@liftline/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '@/components/composite/FormFields';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SearchField } from '@/components/ui/SearchField';
import { useBackButton } from '@/hooks/useBackButton';
import { useSearchText } from '@/hooks/useSearchText';
import type { Pin } from '@/store/draftStore';
import { useBasePosition } from '../hooks/useBasePosition';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { PlaceResults } from './PlaceResults';
import { PositionPicker } from './PositionPicker';
import { SearchStatus } from './SearchStatus';

interface HospitalPickerProps {
  title: string;
  onSelect: (hospital: NamedLocation) => void;
  onBack: () => void;
}

const hospitalNameSchema = unlistedHospitalSchema.pick({ name: true });

function UnlistedHospitalPicker({
  title,
  initialName,
  onSelect,
  onBack,
}: HospitalPickerProps & { initialName: string }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(hospitalNameSchema),
    defaultValues: { name: initialName },
  });

  function confirmHospital({ lat, lng, place }: Pin) {
    void handleSubmit(({ name }) => onSelect({ name, lat, lng, address: place?.address ?? '' }))();
  }

  return (
    <PositionPicker title={title} initialPin={null} onConfirm={confirmHospital} onBack={onBack}>
      <FormTextField
        control={control}
        name="name"
        label="Hospital name"
        isRequired
        autoCapitalize="words"
      />
    </PositionPicker>
  );
}

export function HospitalPicker({ title, onSelect, onBack }: HospitalPickerProps) {
  const origin = useBasePosition();
  const { text, setText, searchText } = useSearchText();
  const { searchQuery, results } = usePlaceSearch(searchText, origin);
  const [isUnlisted, setIsUnlisted] = useState(false);
  const hospitals = results?.hospitals ?? [];
  useBackButton(onBack);

  if (isUnlisted) {
    return (
      <UnlistedHospitalPicker
        title={title}
        initialName={text}
        onSelect={onSelect}
        onBack={() => setIsUnlisted(false)}
      />
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader title={title} onBack={onBack}>
          <SearchField label="Search hospitals" value={text} onChangeText={setText} />
        </ScreenHeader>
      }
      footer={
        <Button
          isCompact
          variant="outline"
          icon="add"
          label="Hospital not listed"
          onPress={() => setIsUnlisted(true)}
        />
      }
    >
      <SearchStatus
        query={searchQuery}
        hasResults={hospitals.length > 0}
        alternative="Tap Hospital not listed to enter it yourself."
      />
      {hospitals.length > 0 && (
        <Card>
          <PlaceResults
            title="Hospitals"
            icon="hospital"
            locations={hospitals}
            origin={origin}
            onSelect={onSelect}
          />
        </Card>
      )}
    </Screen>
  );
}
