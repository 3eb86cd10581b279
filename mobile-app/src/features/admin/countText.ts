import type { PlaceCounts, PlaceKind, UserCounts } from '@liftline/domain';
import { formatCount, joinParts } from '@/utils/formatText';
import { PLACE_KIND_LABELS } from '@/utils/labels';

export function formatUserCounts({ activeCount, invitedCount, disabledCount }: UserCounts): string {
  return joinParts(
    `${activeCount} active`,
    invitedCount > 0 && `${invitedCount} invited`,
    disabledCount > 0 && `${disabledCount} disabled`,
  );
}

export function formatPlaceCount(count: number, kind: PlaceKind): string {
  return formatCount(count, PLACE_KIND_LABELS[kind].toLowerCase());
}

export function formatPlaceCounts(counts: PlaceCounts): string {
  return joinParts(
    formatPlaceCount(counts.landing_zone, 'landing_zone'),
    formatPlaceCount(counts.hospital, 'hospital'),
  );
}
