import { Command } from 'commander';
import { ApiError, StartupError } from '../errors';
import { createOrganizationCommand } from './createOrganizationCommand';
import { importAddressesCommand } from './importAddressesCommand';
import { linkOrganizationsCommand, unlinkOrganizationsCommand } from './linkCommands';
import { listOrganizationsCommand } from './listOrganizationsCommand';

const program = new Command('liftline')
  .description('Operator commands. Each prints its result as one JSON line on stdout.')
  .addCommand(createOrganizationCommand)
  .addCommand(linkOrganizationsCommand)
  .addCommand(unlinkOrganizationsCommand)
  .addCommand(importAddressesCommand)
  .addCommand(listOrganizationsCommand);

/** A failure that the operator can correct is one line. Any other keeps its stack trace. */
function formatFailure(error: unknown): unknown {
  if (error instanceof ApiError && error.fields) {
    return `error: ${Object.values(error.fields).join('; ')}`;
  }
  if (error instanceof ApiError || error instanceof StartupError) {
    return `error: ${error.message}`;
  }
  return error;
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(formatFailure(error));
  process.exitCode = 1;
}
