import { createReadStream } from 'node:fs';
import { access, constants, stat } from 'node:fs/promises';
import { Command, InvalidArgumentError } from 'commander';
import { throttle } from 'es-toolkit';
import type { ChosenHeaders } from '../csv/columns';
import { StartupError } from '../errors';
import { ADDRESS_COLUMN_PATTERNS, type AddressField } from '../services/addresses/addressRows';
import { importAddresses, type AddressImportCounts } from '../services/addresses/importAddresses';
import { runDatabaseCommand } from './runDatabaseCommand';

type ColumnOptions = ChosenHeaders<AddressField>;

const FIELD_NAMES = Object.keys(ADDRESS_COLUMN_PATTERNS);
const PROGRESS_INTERVAL_MS = 2000;

function collectColumnOption(value: string, previous: ColumnOptions = {}): ColumnOptions {
  const [, field = '', header] = /^(\w+)=(.*)$/.exec(value) ?? [];
  if (!FIELD_NAMES.includes(field)) {
    throw new InvalidArgumentError(
      `Expected field=header, where field is one of ${FIELD_NAMES.join(', ')}.`,
    );
  }
  return { ...previous, [field]: header };
}

async function verifyReadableFile(filePath: string): Promise<void> {
  await access(filePath, constants.R_OK).catch((error: Error) => {
    throw new StartupError(`Cannot read the file (${error.message})`);
  });
  // The import reads the file more than once, which a pipe does not allow.
  if (!(await stat(filePath)).isFile()) {
    throw new StartupError(`${filePath} is not a regular file`);
  }
}

function printProgress({ importedCount, duplicateCount, invalidCount }: AddressImportCounts): void {
  const rowCount = importedCount + duplicateCount + invalidCount;
  console.error(
    `${rowCount} rows read: ${importedCount} new, ${duplicateCount} duplicate, ${invalidCount} invalid`,
  );
}

export const importAddressesCommand = new Command('import-addresses')
  .description('import street addresses from a CSV file')
  .argument('<file>', 'OpenAddresses, National Address Database or another CSV layout')
  .option(
    '--column <field=header>',
    `the header of ${FIELD_NAMES.join(', ')}; repeatable`,
    collectColumnOption,
  )
  .action(async (filePath: string, options: { column?: ColumnOptions }) => {
    await verifyReadableFile(filePath);
    await runDatabaseCommand(async (database) => {
      const counts = await importAddresses(database, () => createReadStream(filePath), {
        chosenHeaders: options.column,
        onInvalidRow: ({ lineNumber, reason }) =>
          console.error(`Skipped line ${lineNumber}: ${reason}`),
        onProgress: throttle(printProgress, PROGRESS_INTERVAL_MS, { edges: ['leading'] }),
      });
      printProgress(counts);
      return {
        importedCount: counts.importedCount,
        skippedCount: counts.duplicateCount + counts.invalidCount,
      };
    });
  });
