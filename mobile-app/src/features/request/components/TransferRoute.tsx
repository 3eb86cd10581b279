import { formatDegreesMinutes, getDistanceMeters, type NamedLocation } from '@liftline/domain';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/composite/ListRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useAdapters } from '@/providers/appScope';
import { RADII } from '@/theme';
import { formatMiles } from '@/utils/formatText';

export const HOSPITAL_LABELS = {
  sendingHospital: 'Sending hospital',
  receivingHospital: 'Receiving hospital',
};
export type HospitalField = keyof typeof HOSPITAL_LABELS;

interface TransferRouteProps extends Record<HospitalField, NamedLocation | null> {
  onChoose: (field: HospitalField) => void;
}

export function TransferRoute({
  sendingHospital,
  receivingHospital,
  onChoose,
}: TransferRouteProps) {
  const { MapView } = useAdapters();

  function renderHospital(field: HospitalField, hospital: NamedLocation | null) {
    const label = HOSPITAL_LABELS[field];
    return (
      <>
        <SectionLabel>{label}</SectionLabel>
        <Card isList>
          <ListRow
            leading={
              field === 'sendingHospital' ? (
                <IconTile icon="location" tone="danger" />
              ) : (
                <IconTile icon="hospital" tone="success" />
              )
            }
            title={hospital?.name ?? `Choose ${label.toLowerCase()}`}
            subtitle={hospital ? hospital.address || formatDegreesMinutes(hospital) : undefined}
            onPress={() => onChoose(field)}
          />
        </Card>
      </>
    );
  }

  return (
    <>
      {renderHospital('sendingHospital', sendingHospital)}
      {renderHospital('receivingHospital', receivingHospital)}
      {sendingHospital && receivingHospital && (
        <>
          <View style={styles.map}>
            <MapView
              isInteractive={false}
              focus={[sendingHospital, receivingHospital]}
              route={[sendingHospital, receivingHospital]}
              markers={[
                { kind: 'pin', coordinates: sendingHospital, label: 'From' },
                { kind: 'hospital', coordinates: receivingHospital, label: 'To' },
              ]}
            />
          </View>
          <AppText variant="secondary" align="center">
            {formatMiles(getDistanceMeters(sendingHospital, receivingHospital))} in a straight line
          </AppText>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, overflow: 'hidden', borderRadius: RADII.card, pointerEvents: 'none' },
});
