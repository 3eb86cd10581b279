import { ListRow } from '@/components/composite/ListRow';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useFleet } from '@/features/incidents/hooks/useFleet';
import { usePermission } from '@/hooks/usePermission';
import { useAppNavigation } from '@/navigation/routes';
import { formatPlaceCounts, formatUserCounts } from '../countText';
import { usePlaceCounts } from '../hooks/usePlaces';
import { useUserCounts } from '../hooks/useUsers';

export function AdministrationMenu() {
  const navigation = useAppNavigation();
  const canManageAircraft = usePermission('manageAircraft');
  const userCounts = useUserCounts();
  const placeCounts = usePlaceCounts();
  const { data: fleet } = useFleet();

  return (
    <>
      <SectionLabel>Administration</SectionLabel>
      <Card isList>
        <ListRow
          leading={<IconTile icon="people" />}
          title="Users"
          subtitle={userCounts && formatUserCounts(userCounts)}
          onPress={() => navigation.navigate('Users')}
        />
        {canManageAircraft && (
          <ListRow
            leading={<IconTile icon="rotor" />}
            title="Aircraft"
            subtitle={fleet && `${fleet.length} in the fleet`}
            onPress={() => navigation.navigate('Fleet')}
          />
        )}
        <ListRow
          leading={<IconTile icon="map" />}
          title="Places"
          subtitle={placeCounts && formatPlaceCounts(placeCounts)}
          onPress={() => navigation.navigate('Places')}
        />
        <ListRow
          leading={<IconTile icon="business" />}
          title="Organization"
          subtitle="Name, base, phone and links"
          onPress={() => navigation.navigate('Organization')}
        />
      </Card>
    </>
  );
}
