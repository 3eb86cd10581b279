import type { Page, PageQuery, TransportCompany } from '@liftline/domain';
import { selectLinkedTransportCompanies } from '../../repositories/organizationLinks';
import type { UserContext } from '../context';

export function listTransportCompanies(
  { database, actor }: UserContext,
  pageQuery: PageQuery,
): Promise<Page<TransportCompany>> {
  return selectLinkedTransportCompanies(database, actor.orgId, pageQuery);
}
