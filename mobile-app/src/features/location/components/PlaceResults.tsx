import { getDistanceMeters, type Coordinates, type NamedLocation } from '@liftline/domain';
import { View } from 'react-native';
import { ListRow } from '@/components/composite/ListRow';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { formatMiles, joinParts } from '@/utils/formatText';

interface PlaceResultsProps {
  title: string;
  icon: IconName;
  locations: NamedLocation[];
  /** Distances are measured from here. */
  origin: Coordinates;
  onSelect: (location: NamedLocation) => void;
}

/** An address result's `address` begins with its `name`, which the row already shows. */
function getLocality({ name, address }: NamedLocation): string {
  return address.startsWith(name) ? address.slice(name.length).replace(/^,? /, '') : address;
}

export function PlaceResults({ title, icon, locations, origin, onSelect }: PlaceResultsProps) {
  if (locations.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label={title}>
      <SectionLabel>{title}</SectionLabel>
      {locations.map((location, index) => (
        <ListRow
          key={location.id ?? index}
          leading={<IconTile icon={icon} size="small" />}
          title={location.name}
          subtitle={joinParts(
            formatMiles(getDistanceMeters(origin, location)),
            location.notes || getLocality(location),
          )}
          trailing={null}
          onPress={() => onSelect(location)}
        />
      ))}
    </View>
  );
}
