import { hasPermission, type Action } from '@liftline/domain';
import { useSession } from '@/providers/userScope';

export function usePermission(action: Action): boolean {
  return hasPermission(useSession(), action);
}
