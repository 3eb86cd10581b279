import { formatDegreesMinutes, type PlaceKind } from '@liftline/domain';
import { useState } from 'react';
import { ListRow } from '@/components/composite/ListRow';
import { Row } from '@/components/layout/Flex';
import { QueryList } from '@/components/layout/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSearchText } from '@/hooks/useSearchText';
import type { ScreenProps } from '@/navigation/routes';
import { listOptions } from '@/utils/labels';
import { formatPlaceCounts } from '../countText';
import { usePlaceCounts, usePlaces } from '../hooks/usePlaces';

const KIND_TITLES = { landing_zone: 'Landing zones', hospital: 'Hospitals' };

export function PlacesScreen({ navigation }: ScreenProps<'Places'>) {
  const [kind, setKind] = useState<PlaceKind>('landing_zone');
  const { text, setText, searchText } = useSearchText();
  const placesQuery = usePlaces({ kind, q: searchText });
  const placeCounts = usePlaceCounts();
  const kindName = KIND_TITLES[kind].toLowerCase();

  const header = (
    <ScreenHeader
      title="Places"
      subtitle={placeCounts && formatPlaceCounts(placeCounts)}
      onBack={() => navigation.goBack()}
    >
      <SegmentedControl
        isOnHeader
        label="Kind of place"
        options={listOptions(KIND_TITLES)}
        value={kind}
        onChange={setKind}
      />
      <SearchField label={`Search ${kindName}`} value={text} onChangeText={setText} />
    </ScreenHeader>
  );
  const footer = (
    <Row>
      <Button
        grow
        variant="outline"
        icon="cloud-upload-outline"
        label="Import CSV"
        onPress={() => navigation.navigate('PlaceImport', { kind })}
      />
      <Button
        grow
        icon="add-circle"
        label="Add place"
        onPress={() => navigation.navigate('PlaceForm', { kind })}
      />
    </Row>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <QueryList
        query={placesQuery}
        empty={
          searchText
            ? {
                icon: 'search',
                title: `No matching ${kindName}`,
                message: 'Check the spelling, or add the place.',
              }
            : {
                icon: kind,
                title: `No ${kindName} yet`,
                message: 'Import your spreadsheet, or add them one at a time.',
              }
        }
        renderItem={(place) => (
          <Card isList>
            <ListRow
              leading={<IconTile icon={place.kind} />}
              title={place.name}
              subtitle={`${formatDegreesMinutes(place)}\n${place.address || place.notes}`.trim()}
              onPress={() => navigation.navigate('PlaceForm', { kind, place })}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
