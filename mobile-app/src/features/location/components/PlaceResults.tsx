import { getDistanceMeters, type Coordinates, type NamedLocation } from '@liftline/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/composite/ListRow';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextButton } from '@/components/ui/TextButton';
import { formatMiles, joinParts } from '@/utils/formatText';

interface PlaceResultsProps {
  title: string;
  icon: IconName;
  locations: NamedLocation[];
  /** Distances are measured from here. */
  origin: Coordinates;
  /** Hides further results behind a link, so that the next group stays in view. */
  collapsedCount?: number;
  onSelect: (location: NamedLocation) => void;
}

/** An address result's `address` begins with its `name`, which the row already shows. */
function getLocality({ name, address }: NamedLocation): string {
  return address.startsWith(name) ? address.slice(name.length).replace(/^,? /, '') : address;
}

export function PlaceResults({
  title,
  icon,
  locations,
  origin,
  collapsedCount,
  onSelect,
}: PlaceResultsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLocations = isExpanded ? locations : locations.slice(0, collapsedCount);
  if (locations.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label={title}>
      <SectionLabel>{title}</SectionLabel>
      {visibleLocations.map((location, index) => (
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
      {visibleLocations.length < locations.length && (
        <TextButton label={`More ${title.toLowerCase()}`} onPress={() => setIsExpanded(true)} />
      )}
    </View>
  );
}
