import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createDeployment, runBuiltCli } from '../support/builtServer';

async function runImport(fileText, flags = []) {
  const directory = await mkdtemp(join(tmpdir(), 'liftline-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, 'addresses.csv');
  await writeFile(filePath, fileText);
  const { environment } = await createDeployment();
  return runBuiltCli(['import-addresses', filePath, ...flags], environment);
}

it('prints the counts on stdout and the skipped rows on stderr', async () => {
  const result = await runImport(
    'lat,lng,address\n39.2,-106,1 Assay St\n39.2,-106,1 Assay St\n,,2 Assay St',
  );

  expect(result).toEqual({
    exitCode: 0,
    stdout: '{"importedCount":1,"skippedCount":2}\n',
    stderr:
      'Skipped line 4: The coordinates are missing.\n3 rows read: 1 new, 1 duplicate, 1 invalid\n',
  });
});

it('accepts repeated --column options', async () => {
  const flags = ['--column', 'lat=Up', '--column', 'address=Situs'];

  const { stdout } = await runImport('Up,lng,Situs\n39.2,-106,1 Assay St', flags);

  expect(JSON.parse(stdout).importedCount).toBe(1);
});

it.each([
  [['missing.csv'], 'Cannot read the file'],
  [[tmpdir()], 'is not a regular file'],
  [['addresses.csv', '--column', 'county=Park'], 'Expected field=header'],
])('names the cause for invalid arguments %#', async (commandArguments, expectedCause) => {
  const result = await runBuiltCli(['import-addresses', ...commandArguments], {});

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedCause) });
});
