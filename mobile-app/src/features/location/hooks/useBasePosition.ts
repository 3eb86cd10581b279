import type { Coordinates } from '@liftline/domain';
import { useSession } from '@/providers/userScope';

export function useBasePosition(): Coordinates {
  const { baseLat, baseLng } = useSession().organization;
  return { lat: baseLat, lng: baseLng };
}
