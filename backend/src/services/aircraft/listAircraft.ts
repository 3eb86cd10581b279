import type { Aircraft, Page, PageQuery } from '@liftline/domain';
import { selectFleet } from '../../repositories/aircraft';
import type { UserContext } from '../context';

export function listAircraft(
  { database, actor }: UserContext,
  pageQuery: PageQuery,
): Promise<Page<Aircraft>> {
  return selectFleet(database, actor.orgId, pageQuery);
}
