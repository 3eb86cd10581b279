import { Command } from 'commander';
import { z } from 'zod';
import {
  linkOrganizations,
  unlinkOrganizations,
} from '../services/organizations/organizationLinks';
import { parseOptions } from './parseOptions';
import { runDatabaseCommand } from './runDatabaseCommand';

const orgIdSchema = z.guid('Enter an id from list-organizations').toLowerCase();

const linkSchema = z
  .object({ requester: orgIdSchema, transport: orgIdSchema })
  .transform(({ requester, transport }) => ({
    requestingOrgId: requester,
    transportOrgId: transport,
  }));

function createLinkCommand(name: string, changeLink: typeof linkOrganizations): Command {
  return new Command(name)
    .requiredOption('--requester <id>', 'id of the agency or hospital')
    .requiredOption('--transport <id>', 'id of the transport company')
    .action((options: unknown) => {
      const link = parseOptions(linkSchema, options);
      return runDatabaseCommand(async (database) => {
        await changeLink(database, link);
        return link;
      });
    });
}

export const linkOrganizationsCommand = createLinkCommand(
  'link-organizations',
  linkOrganizations,
).description('let an agency or hospital send requests to a transport company');

export const unlinkOrganizationsCommand = createLinkCommand(
  'unlink-organizations',
  unlinkOrganizations,
).description('stop new requests to a transport company; existing incidents stay');
