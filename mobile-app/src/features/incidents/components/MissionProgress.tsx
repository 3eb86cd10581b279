import { MISSION_STATUSES, type Incident } from '@liftline/domain';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { countReachedStatuses } from '../incidentText';

export function MissionProgress({
  incident,
  isOnHeader,
}: {
  incident: Incident;
  isOnHeader?: boolean;
}) {
  return (
    <SegmentedProgress
      label="Mission progress"
      segmentCount={MISSION_STATUSES.length}
      completedCount={countReachedStatuses(incident)}
      isOnHeader={isOnHeader}
    />
  );
}
