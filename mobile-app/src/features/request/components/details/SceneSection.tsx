import { useController } from 'react-hook-form';
import { FormTextField } from '@/components/composite/FormFields';
import { TitledCard } from '@/components/composite/TitledCard';
import { Notice } from '@/components/feedback/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { AGE_GROUP_LABELS, getSiteNotesLabel, listOptions } from '@/utils/labels';
import { useRequestFormContext } from '../../hooks/useRequestForm';
import { KeywordField } from './KeywordField';
import { PatientCountField, WeightField } from './PatientFields';
import { RecentValueChips } from './RecentValueChips';

const COMPLAINT_KEYWORDS = [
  'Trauma',
  'Stroke',
  'Cardiac',
  'Burn',
  'Respiratory',
  'Obstetric',
  'Sepsis',
];
const HAZARD_KEYWORDS = ['Wires', 'Traffic', 'Trees', 'Slope', 'Dust', 'Snow', 'Towers', 'Hazmat'];

export function SceneSection() {
  const { control, getValues } = useRequestFormContext();
  const mode = getValues('mode');
  const {
    field: { value: ageGroup, onChange: setAgeGroup },
  } = useController({ control, name: 'scene.ageGroup' });

  return (
    <TitledCard icon="medkit" title="Scene">
      <PatientCountField />
      <SegmentedControl
        label="Age group"
        options={listOptions(AGE_GROUP_LABELS)}
        value={ageGroup}
        onChange={setAgeGroup}
      />
      <KeywordField
        name="scene.complaint"
        label="Chief complaint"
        isRequired
        hint="Leave out patient names."
        keywords={COMPLAINT_KEYWORDS}
      />
      <WeightField />
      {ageGroup === 'neonate' && (
        <Notice
          tone="primary"
          message="This is sent in whole kilograms. Add the exact weight to the complaint."
        />
      )}
      <KeywordField
        name="scene.hazards"
        label="Hazards"
        keywords={HAZARD_KEYWORDS}
        returnKeyType="next"
      />
      <FormTextField
        control={control}
        name="scene.lzNotes"
        label={getSiteNotesLabel(mode)}
        placeholder={mode === 'ground' ? 'Entrance, gate, parking' : 'Surface, size, markings'}
        multiline
        returnKeyType="next"
      />
      <FormTextField
        control={control}
        name="scene.radioChannel"
        label={mode === 'ground' ? 'Radio channel' : 'Ground contact radio channel'}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        shortcuts={<RecentValueChips field="radioChannel" />}
      />
    </TitledCard>
  );
}
