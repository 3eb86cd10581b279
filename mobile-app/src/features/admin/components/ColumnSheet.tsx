import { zodResolver } from '@hookform/resolvers/zod';
import type { PlaceImportResult } from '@liftline/domain';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormPickerField } from '@/components/composite/FormFields';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import type { ColumnChoice } from '../hooks/usePlaceImport';

interface ColumnSheetProps {
  headers: string[];
  /** The columns of the last successful preview. */
  columns: PlaceImportResult['columns'] | undefined;
  onChoose: (columns: ColumnChoice) => void;
  onClose: () => void;
}

const requiredColumnSchema = z.string().min(1, 'Choose a column');
const columnChoiceSchema = z.object({
  nameColumn: requiredColumnSchema,
  latColumn: requiredColumnSchema,
  lngColumn: requiredColumnSchema,
  addressColumn: z.string(),
});

export function ColumnSheet({ headers, columns, onChoose, onClose }: ColumnSheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(columnChoiceSchema),
    defaultValues: {
      nameColumn: columns?.name ?? '',
      latColumn: columns?.lat ?? '',
      lngColumn: columns?.lng ?? '',
      addressColumn: columns?.address ?? '',
    },
  });
  const options = [...new Set(headers.filter(Boolean))].map((header) => ({
    value: header,
    label: header,
  }));

  return (
    <Sheet
      title="Choose columns"
      subtitle="Pick the column of your file that holds each value."
      onClose={onClose}
      footer={<Button label="Preview" onPress={() => void handleSubmit(onChoose)()} />}
    >
      <FormPickerField
        control={control}
        name="nameColumn"
        label="Name"
        isRequired
        options={options}
      />
      <FormPickerField
        control={control}
        name="latColumn"
        label="Latitude"
        isRequired
        options={options}
      />
      <FormPickerField
        control={control}
        name="lngColumn"
        label="Longitude"
        isRequired
        options={options}
      />
      <FormPickerField
        control={control}
        name="addressColumn"
        label="Address"
        options={[{ value: '', label: 'No address' }, ...options]}
      />
    </Sheet>
  );
}
