import { beforeEach, describe, expect, it } from 'vitest';
import { copyProject, PLATFORMS, RELEASE_VARIABLES, type ProjectCopy } from './projectCopy';

let project: ProjectCopy;

beforeEach(() => {
  project = copyProject('mobile-app');
  return project.removeCopy;
});

describe.each(PLATFORMS)('prebuild for %s', (platform) => {
  it.each(['API_URL', `GOOGLE_MAPS_${platform.toUpperCase()}_API_KEY`])(
    'fails without %s',
    async (name) => {
      const prebuild = project.runPrebuild({ ...RELEASE_VARIABLES, [name]: undefined }, platform);

      await expect(prebuild).rejects.toThrow(`${name} must be set`);
    },
  );
});

describe('API_URL', () => {
  it.each(['http://liftline.example.org', 'https://example.org/liftline'])(
    'fails prebuild when it is %s',
    async (apiUrl) => {
      const prebuild = project.runPrebuild({ ...RELEASE_VARIABLES, API_URL: apiUrl });

      await expect(prebuild).rejects.toThrow('API_URL must be an https address without a path');
    },
  );

  it('is embedded without its trailing slash', async () => {
    const apiUrl = await project.readEmbeddedApiUrl({ API_URL: 'https://liftline.example.org/' });

    expect(apiUrl).toBe('https://liftline.example.org');
  });

  it('is read from the .env file', async () => {
    project.writeFile('.env', 'API_URL=https://liftline.example.org:8443\n');

    const apiUrl = await project.readEmbeddedApiUrl({});

    expect(apiUrl).toBe('https://liftline.example.org:8443');
  });
});

describe('BUILD_NUMBER', () => {
  it('fails prebuild when it is not an integer', async () => {
    const prebuild = project.runPrebuild({ ...RELEASE_VARIABLES, BUILD_NUMBER: '1.2' });

    await expect(prebuild).rejects.toThrow('BUILD_NUMBER must be a positive integer');
  });
});
