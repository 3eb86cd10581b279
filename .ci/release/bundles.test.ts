import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { PLATFORMS, REPOSITORY_ROOT } from './projectCopy';

const MAX_BYTECODE_BYTES = 7_000_000;

function listOutputFiles(outputDirectory: string, extension: string): string[] {
  const directory = join(REPOSITORY_ROOT, outputDirectory);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith(extension));
  if (fileNames.length === 0) {
    throw new Error(`${outputDirectory} has no ${extension} file`);
  }
  return fileNames.map((fileName) => join(directory, fileName));
}

function listDevelopmentSources(outputDirectory: string): string[] {
  return listOutputFiles(outputDirectory, '.map')
    .flatMap((path) => (JSON.parse(readFileSync(path, 'utf8')) as { sources: string[] }).sources)
    .filter((source) => !source.includes('node_modules/') && /(^|\/)(dev|test)\//.test(source));
}

describe.each(PLATFORMS)('%s bundle from `npm run export:app`', (platform) => {
  const outputDirectory = `mobile-app/dist/_expo/static/js/${platform}`;

  it('contains no file from dev/ or test/', () => {
    expect(listDevelopmentSources(outputDirectory)).toEqual([]);
  });

  it('has at most 7 MB of bytecode', () => {
    const sizes = listOutputFiles(outputDirectory, '.hbc').map((path) => statSync(path).size);

    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
  });
});

describe('server bundle', () => {
  it('contains no file from dev/ or test/', () => {
    expect(listDevelopmentSources('backend/dist')).toEqual([]);
  });
});
