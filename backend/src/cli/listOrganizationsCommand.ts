import { Command } from 'commander';
import { selectAllOrganizations } from '../repositories/organizations';
import { runDatabaseCommand } from './runDatabaseCommand';

export const listOrganizationsCommand = new Command('list-organizations')
  .description('list every organization and its links')
  .action(() =>
    runDatabaseCommand(async (database) => ({ items: await selectAllOrganizations(database) })),
  );
