import type { OrganizationKind } from '@liftline/domain';
import { createBufferSource } from '../../src/csv/byteSource';
import { importAddresses } from '../../src/services/addresses/importAddresses';
import { createClient } from './api';
import { createTestOrganization, createTestUser } from './records';
import { getTestServer } from './testServer';

/** Creates an organization and returns it with a client that is signed in as its administrator. */
export async function createAdminClient(kind: OrganizationKind = 'agency') {
  const organization = await createTestOrganization(kind);
  return { organization, client: createClient(await createTestUser(organization, 'admin')) };
}

export function uploadPlaces(
  client: ReturnType<typeof createClient>,
  file: string | Buffer,
  query: object = {},
) {
  return client
    .post('/places/import')
    .query({ kind: 'landing_zone', ...query })
    .type('text/csv')
    .send(file);
}

export function importAddressLines(
  lines: string[],
  options?: Parameters<typeof importAddresses>[2],
) {
  const source = createBufferSource(Buffer.from(lines.join('\n')));
  return importAddresses(getTestServer().database, source, options);
}
