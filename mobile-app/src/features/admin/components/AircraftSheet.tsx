import { MODE_LABELS, type Aircraft } from '@liftline/domain';
import { ListRow } from '@/components/composite/ListRow';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { Spinner } from '@/components/feedback/Spinner';
import { Column } from '@/components/layout/Flex';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { useOpenIncident } from '@/features/incidents/hooks/useOpenIncident';
import { usePermission } from '@/hooks/usePermission';
import { useAppNavigation } from '@/navigation/routes';
import { useConfirmation } from '@/providers/DialogHost';
import { joinParts } from '@/utils/formatText';
import { useAircraftRemoval, useServiceChange } from '../hooks/useAircraftChanges';
import { TrackerKeyRow } from './TrackerKeyRow';

interface AircraftSheetProps {
  aircraft: Aircraft;
  onClose: () => void;
}

export function AircraftSheet({ aircraft, onClose }: AircraftSheetProps) {
  const { id, tailNumber, inService, incidentId } = aircraft;
  const navigation = useAppNavigation();
  const canManage = usePermission('manageAircraft');
  const requestConfirmation = useConfirmation();
  const openIncident = useOpenIncident();
  const serviceChange = useServiceChange(id, onClose);
  const removal = useAircraftRemoval(onClose);

  async function removeAircraft() {
    if (
      await requestConfirmation({
        title: `Remove ${tailNumber}?`,
        message: 'Past incidents keep its tail number.',
        confirmLabel: 'Remove',
        isDestructive: true,
      })
    ) {
      removal.mutate(id);
    }
  }

  return (
    <Sheet
      title={tailNumber}
      subtitle={joinParts(
        MODE_LABELS[aircraft.mode],
        aircraft.base,
        aircraft.cruiseSpeedKnots !== null && `${aircraft.cruiseSpeedKnots} knots`,
      )}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={removal.error} onRetry={() => removal.mutate(id)} />
          {serviceChange.isError && (
            <ErrorNotice
              error={serviceChange.error}
              onRetry={() => serviceChange.mutate(serviceChange.variables)}
            />
          )}
          <Button
            variant={inService ? 'dangerOutline' : 'primary'}
            label={inService ? 'Take out of service' : 'Return to service'}
            isLoading={serviceChange.isPending}
            onPress={() => serviceChange.mutate(!inService)}
          />
        </>
      }
    >
      <Column gap="xs">
        {incidentId && (
          <ListRow
            leading={<IconTile icon="pulse" />}
            title="Open its mission"
            subtitle="Going out of service doesn’t end the mission"
            onPress={() => openIncident(incidentId)}
          />
        )}
        {canManage && (
          <ListRow
            leading={<IconTile icon="create" />}
            title="Edit"
            subtitle="Tail number, mode, base and speed"
            onPress={() => navigation.navigate('AircraftForm', { aircraft })}
          />
        )}
        {canManage && <TrackerKeyRow aircraft={aircraft} />}
        {canManage && (
          <ListRow
            leading={<IconTile icon="trash" tone={incidentId ? 'neutral' : 'danger'} />}
            title="Remove from fleet"
            subtitle={incidentId ? 'Not possible during a mission' : undefined}
            trailing={removal.isPending ? <Spinner /> : undefined}
            onPress={incidentId ? undefined : () => void removeAircraft()}
          />
        )}
      </Column>
    </Sheet>
  );
}
