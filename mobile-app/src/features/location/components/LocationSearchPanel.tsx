import {
  formatDecimalDegrees,
  formatDegreesMinutes,
  getDistanceMeters,
  METERS_PER_MILE,
  parseCoordinates,
  type Coordinates,
  type NamedLocation,
} from '@liftline/domain';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { useSearchText } from '@/hooks/useSearchText';
import type { Pin } from '@/store/draftStore';
import { createThemedStyles, RADII, SPACING } from '@/theme';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { PlaceResults } from './PlaceResults';
import { SearchStatus } from './SearchStatus';

interface LocationSearchPanelProps {
  origin: Coordinates;
  /** Lists the nearest saved landing zones while nothing is typed. */
  showsNearbyZones: boolean;
  onFocusChange: (isFocused: boolean) => void;
  onSelect: (pin: Pin) => void;
}

const NEARBY_DISTANCE_METERS = 50 * METERS_PER_MILE;
// On a shorter screen, a third row would leave no map to press.
const MIN_HEIGHT_FOR_THREE_ZONES = 750;

export function LocationSearchPanel({
  origin,
  showsNearbyZones,
  onFocusChange,
  onSelect,
}: LocationSearchPanelProps) {
  const styles = useStyles();
  const { text, setText, searchText } = useSearchText();
  const nearbyZoneCount = useWindowDimensions().height < MIN_HEIGHT_FOR_THREE_ZONES ? 2 : 3;
  const parsedText = parseCoordinates(text);
  const { searchQuery, results: places } = usePlaceSearch(
    searchText,
    origin,
    parsedText.kind === 'text',
  );
  const { landingZones = [], hospitals = [], addresses = [] } = places ?? {};

  function selectPosition({ lat, lng }: Coordinates, place?: NamedLocation) {
    Keyboard.dismiss();
    setText('');
    onSelect({ lat, lng, place });
  }

  function renderResults() {
    const groupProps = {
      origin,
      collapsedCount: 3,
      onSelect: (place: NamedLocation) => selectPosition(place, place),
    };
    if (parsedText.kind === 'invalid') {
      return <Notice tone="danger" message={parsedText.reason} />;
    }
    if (parsedText.kind === 'coordinates') {
      const location = {
        ...parsedText,
        name: formatDegreesMinutes(parsedText),
        address: formatDecimalDegrees(parsedText),
      };
      return (
        <PlaceResults
          title="Coordinates"
          icon="navigate"
          locations={[location]}
          origin={origin}
          onSelect={() => selectPosition(parsedText)}
        />
      );
    }
    if (text === '' || searchText === '') {
      const nearbyZones = landingZones
        .filter((zone) => getDistanceMeters(origin, zone) <= NEARBY_DISTANCE_METERS)
        .slice(0, nearbyZoneCount);
      const hasNearbyZones = showsNearbyZones && nearbyZones.length > 0;
      return (
        hasNearbyZones && (
          <PlaceResults
            title="Nearby Landing Zones"
            icon="landing_zone"
            locations={nearbyZones}
            {...groupProps}
          />
        )
      );
    }
    return (
      <>
        <SearchStatus
          query={searchQuery}
          hasResults={landingZones.length + hospitals.length + addresses.length > 0}
          alternative="Type coordinates, or press and hold the map."
        />
        <PlaceResults
          title="Landing Zones"
          icon="landing_zone"
          locations={landingZones}
          {...groupProps}
        />
        <PlaceResults title="Hospitals" icon="hospital" locations={hospitals} {...groupProps} />
        <PlaceResults title="Addresses" icon="location" locations={addresses} {...groupProps} />
      </>
    );
  }

  const results = renderResults();
  return (
    <View style={styles.panel}>
      <SearchField
        label="Search for a location"
        placeholder="Place, address or coordinates"
        value={text}
        onChangeText={setText}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        onSubmitEditing={() => parsedText.kind === 'coordinates' && selectPosition(parsedText)}
      />
      {results && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.results}
          contentContainerStyle={styles.resultsContent}
        >
          {results}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    padding: SPACING.sm,
    borderRadius: RADII.header,
    backgroundColor: colors.card,
    boxShadow: colors.floatingShadow,
  },
  results: { flexGrow: 0, marginTop: SPACING.sm },
  resultsContent: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
}));
