import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_ROOT = join(import.meta.dirname, '../..');
export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const MAPS_VARIABLES = {
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
};
export const RELEASE_VARIABLES = { ...MAPS_VARIABLES, API_URL: 'https://liftline.example.org' };

type Variables = Record<string, string | undefined>;

// A developer's own settings and generated directories must not affect the result.
const LOCAL_FILE_PATTERN =
  /^(\.env.*|\.expo|android|dist|ios|node_modules|google-services\.json|GoogleService-Info\.plist)$/;

/** Copies the Expo projects to a temporary directory, and returns operations on one of them. */
export function copyProject(projectPath: 'mobile-app' | 'dev/app') {
  const temporaryRoot = mkdtempSync(join(tmpdir(), 'liftline-prebuild-'));
  for (const path of ['package.json', 'mobile-app', 'dev/app']) {
    cpSync(join(REPOSITORY_ROOT, path), join(temporaryRoot, path), {
      recursive: true,
      filter: (sourcePath) => !LOCAL_FILE_PATTERN.test(basename(sourcePath)),
    });
  }
  symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(temporaryRoot, 'node_modules'));
  const directory = join(temporaryRoot, projectPath);

  async function runTool(name: string, toolArguments: string[], variables: Variables = {}) {
    const { PATH, HOME } = process.env;
    const { stdout } = await promisify(execFile)(
      join(REPOSITORY_ROOT, 'node_modules/.bin', name),
      toolArguments,
      {
        cwd: directory,
        env: { PATH, HOME, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
      },
    );
    return stdout;
  }

  return {
    directory,
    readFile: (path: string) => readFileSync(join(directory, path), 'utf8'),
    writeFile: (path: string, text: string) => writeFileSync(join(directory, path), text),
    removeCopy: () => rmSync(temporaryRoot, { recursive: true }),

    runPrebuild: (variables: Variables, platform: Platform | 'all' = 'all') =>
      runTool('expo', ['prebuild', '--no-install', '--platform', platform], variables),

    /** Returns the address that a native build embeds for the app to read. */
    async readEmbeddedApiUrl(variables: Variables) {
      const output = await runTool('expo', ['config', '--type', 'public', '--json'], variables);
      return (JSON.parse(output) as { extra: { apiUrl?: string } }).extra.apiUrl;
    },

    async listLinkedPackages(platform: Platform) {
      const options = ['--platform', platform, '--json'];
      const { dependencies } = JSON.parse(
        await runTool('expo-modules-autolinking', ['react-native-config', ...options]),
      ) as { dependencies: object };
      const { modules } = JSON.parse(
        await runTool('expo-modules-autolinking', ['resolve', ...options]),
      ) as { modules: { packageName: string }[] };
      return [...Object.keys(dependencies), ...modules.map(({ packageName }) => packageName)];
    },
  };
}

export type ProjectCopy = ReturnType<typeof copyProject>;
