import { formatDecimalDegrees, formatDegreesMinutes } from '@liftline/domain';
import { ListRow } from '@/components/composite/ListRow';
import { IconTile } from '@/components/ui/IconTile';
import type { Pin } from '@/store/draftStore';
import { joinParts } from '@/utils/formatText';

const METERS_PER_FOOT = 0.3048;

export function PinSummary({ pin }: { pin: Pin | null }) {
  if (!pin) {
    return (
      <ListRow
        leading={<IconTile icon="location-outline" tone="neutral" />}
        title="No pin yet"
        subtitle="Search, or press and hold the map"
      />
    );
  }
  const accuracy =
    typeof pin.accuracyMeters === 'number' &&
    `within ${Math.ceil(pin.accuracyMeters / METERS_PER_FOOT).toLocaleString('en-US')} ft`;
  return (
    <ListRow
      leading={<IconTile icon="location" tone="danger" />}
      title={formatDegreesMinutes(pin)}
      subtitle={joinParts(formatDecimalDegrees(pin), accuracy, pin.place?.name)}
    />
  );
}
