import { MODE_LABELS, type Aircraft } from '@liftline/domain';
import { useState } from 'react';
import { ListRow } from '@/components/composite/ListRow';
import { Row } from '@/components/layout/Flex';
import { QueryList } from '@/components/layout/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { useFleet } from '@/features/incidents/hooks/useFleet';
import { usePermission } from '@/hooks/usePermission';
import type { ScreenProps } from '@/navigation/routes';
import { joinParts } from '@/utils/formatText';
import { AircraftSheet } from '../components/AircraftSheet';

function AircraftState({ aircraft }: { aircraft: Aircraft }) {
  return (
    <Row wrap gap="xs">
      {aircraft.available && <Pill label="Available" icon="checkmark-circle" tone="success" />}
      {aircraft.incidentId !== null && <Pill label="On a mission" icon="navigate" tone="primary" />}
      {!aircraft.inService && <Pill label="Out of service" icon="construct" tone="warning" />}
    </Row>
  );
}

export function FleetScreen({ navigation }: ScreenProps<'Fleet'>) {
  const fleetQuery = useFleet();
  const canManage = usePermission('manageAircraft');
  const [selectedId, setSelectedId] = useState<string>();
  const fleet = fleetQuery.data;
  const selectedAircraft = fleet?.find(({ id }) => id === selectedId);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Aircraft"
          subtitle={
            fleet &&
            `${fleet.filter(({ available }) => available).length} of ${fleet.length} available`
          }
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        canManage && (
          <Button
            icon="add-circle"
            label="Add aircraft"
            onPress={() => navigation.navigate('AircraftForm', {})}
          />
        )
      }
    >
      <QueryList
        query={fleetQuery}
        empty={{
          icon: 'rotor',
          title: 'No aircraft yet',
          message: canManage
            ? 'Add one, so that your comm center can accept requests.'
            : 'Ask your administrator to add the fleet.',
        }}
        renderItem={(aircraft) => (
          <Card isList>
            <ListRow
              leading={
                <IconTile icon={aircraft.mode} tone={aircraft.inService ? 'primary' : 'neutral'} />
              }
              title={aircraft.tailNumber}
              subtitle={joinParts(MODE_LABELS[aircraft.mode], aircraft.base)}
              footnote={<AircraftState aircraft={aircraft} />}
              onPress={() => setSelectedId(aircraft.id)}
            />
          </Card>
        )}
      />
      {selectedAircraft && (
        <AircraftSheet aircraft={selectedAircraft} onClose={() => setSelectedId(undefined)} />
      )}
    </Screen>
  );
}
