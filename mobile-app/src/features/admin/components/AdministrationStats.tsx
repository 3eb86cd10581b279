import { HeaderStats } from '@/components/composite/HeaderStats';
import { useFleet } from '@/features/incidents/hooks/useFleet';
import { usePermission } from '@/hooks/usePermission';
import { useAppNavigation } from '@/navigation/routes';
import { usePlaceCounts } from '../hooks/usePlaces';
import { useUserCounts } from '../hooks/useUsers';

export function AdministrationStats() {
  const navigation = useAppNavigation();
  const canManageAircraft = usePermission('manageAircraft');
  const userCounts = useUserCounts();
  const placeCounts = usePlaceCounts();
  const { data: fleet } = useFleet();

  return (
    <HeaderStats
      stats={[
        {
          label: 'Users',
          value: userCounts?.activeCount,
          onPress: () => navigation.navigate('Users'),
        },
        canManageAircraft
          ? { label: 'Aircraft', value: fleet?.length, onPress: () => navigation.navigate('Fleet') }
          : {
              label: 'Invited',
              value: userCounts?.invitedCount,
              onPress: () => navigation.navigate('Users'),
            },
        {
          label: 'Places',
          value: placeCounts && placeCounts.landing_zone + placeCounts.hospital,
          onPress: () => navigation.navigate('Places'),
        },
      ]}
    />
  );
}
