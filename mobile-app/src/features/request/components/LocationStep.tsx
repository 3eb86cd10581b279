import {
  isSameHospital,
  MAX_NAME_LENGTH,
  SAME_HOSPITAL_MESSAGE,
  type NamedLocation,
} from '@liftline/domain';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '@/components/composite/FormFields';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HospitalPicker } from '@/features/location/components/HospitalPicker';
import { PinPicker } from '@/features/location/components/PinPicker';
import { useRequestFormContext } from '../hooks/useRequestForm';
import { useScenePin } from '../hooks/useScenePin';
import { HOSPITAL_LABELS, TransferRoute, type HospitalField } from './TransferRoute';

interface LocationStepProps {
  header: ReactNode;
  nextLabel: string;
  onNext: () => void;
}

function SceneLocation({ header, nextLabel, onNext }: LocationStepProps) {
  const { control, setValue } = useRequestFormContext();
  const pin = useWatch({ control, name: 'pin' });
  const movePin = useScenePin();

  return (
    <PinPicker
      header={header}
      pin={pin}
      onPinChange={movePin}
      confirmLabel={nextLabel}
      onConfirm={onNext}
      suggestsLandingZones
    >
      {pin && (
        <FormTextField
          control={control}
          name="address"
          label="Address or landmark"
          isLabelHidden
          icon="create-outline"
          placeholder="Address or landmark"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={(text) => setValue('isAddressTyped', text !== '')}
        />
      )}
    </PinPicker>
  );
}

function findTransferProblem(
  sendingHospital: NamedLocation | null,
  receivingHospital: NamedLocation | null,
): string | undefined {
  if (!sendingHospital || !receivingHospital) {
    return 'Choose both hospitals';
  }
  return isSameHospital(sendingHospital, receivingHospital) ? SAME_HOSPITAL_MESSAGE : undefined;
}

function TransferLocation({ header, nextLabel, onNext }: LocationStepProps) {
  const { control, setValue } = useRequestFormContext();
  const [sendingHospital, receivingHospital] = useWatch({
    control,
    name: ['sendingHospital', 'receivingHospital'],
  });
  const [pickedField, setPickedField] = useState<HospitalField>();
  const problem = findTransferProblem(sendingHospital, receivingHospital);

  if (pickedField) {
    return (
      <HospitalPicker
        title={HOSPITAL_LABELS[pickedField]}
        onBack={() => setPickedField(undefined)}
        onSelect={(hospital) => {
          setValue(pickedField, hospital, { shouldDirty: true });
          setPickedField(undefined);
        }}
      />
    );
  }

  const footer = (
    <>
      {problem && (
        <AppText
          variant="secondary"
          color={problem === SAME_HOSPITAL_MESSAGE ? 'dangerText' : undefined}
          align="center"
        >
          {problem}
        </AppText>
      )}
      <Button label={nextLabel} isDisabled={problem !== undefined} onPress={onNext} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <TransferRoute
        sendingHospital={sendingHospital}
        receivingHospital={receivingHospital}
        onChoose={setPickedField}
      />
    </Screen>
  );
}

export function LocationStep(props: LocationStepProps) {
  const type = useRequestFormContext().getValues('type');
  return type === 'scene' ? <SceneLocation {...props} /> : <TransferLocation {...props} />;
}
