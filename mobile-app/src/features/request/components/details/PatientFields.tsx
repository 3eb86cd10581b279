import { MAX_PATIENT_COUNT } from '@liftline/domain';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { FieldFrame, FieldLabel } from '@/components/ui/FieldFrame';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/components/ui/Stepper';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/theme';
import { listOptions } from '@/utils/labels';
import { useRequestFormContext } from '../../hooks/useRequestForm';
import { formatWeightInOtherUnit } from '../../weight';

const UNIT_OPTIONS = listOptions({ kg: 'kg', lb: 'lb' });

export function PatientCountField() {
  const { control, setValue } = useRequestFormContext();
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control, name: 'scene.patientCount' });

  return (
    <FieldFrame label="Patient count" isLabelHidden error={fieldState.error?.message}>
      <Row wrap justify="space-between">
        <FieldLabel label="Patient count" isRequired />
        <Stepper
          ref={ref}
          label="Patient count"
          min={0}
          max={MAX_PATIENT_COUNT}
          value={value}
          onChange={(text) =>
            setValue('scene.patientCount', text, { shouldValidate: true, shouldDirty: true })
          }
        />
      </Row>
    </FieldFrame>
  );
}

export function WeightField() {
  const { control } = useRequestFormContext();
  const {
    field: { ref, value: weight, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'scene.weight' });

  return (
    <FieldFrame label="Weight estimate" error={fieldState.error?.message}>
      <Row>
        <Column grow>
          <TextField
            ref={ref}
            label="Weight estimate"
            isLabelHidden
            keyboardType="decimal-pad"
            maxLength={6}
            value={weight.text}
            onChangeText={(text) => onChange({ ...weight, text })}
            onBlur={onBlur}
            trailing={
              <AppText variant="secondary" style={styles.otherUnit}>
                {formatWeightInOtherUnit(weight)}
              </AppText>
            }
          />
        </Column>
        <SegmentedControl
          label="Weight unit"
          options={UNIT_OPTIONS}
          value={weight.unit}
          onChange={(unit) => onChange({ ...weight, unit })}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ otherUnit: { marginRight: SPACING.sm } });
