import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { copyProject, MAPS_VARIABLES, PLATFORMS, type ProjectCopy } from './projectCopy';

describe('development build', () => {
  let project: ProjectCopy;

  beforeAll(async () => {
    project = copyProject('dev/app');
    await project.runPrebuild(MAPS_VARIABLES);
    return project.removeCopy;
  });

  it('has its own application id', () => {
    expect(project.readFile('android/app/build.gradle')).toContain(
      "applicationId 'app.liftline.mobile.dev'",
    );
  });

  it('allows cleartext traffic on Android', () => {
    expect(project.readFile('android/app/src/debug/AndroidManifest.xml')).toContain(
      'usesCleartextTraffic="true"',
    );
  });

  it('allows cleartext traffic to the local network on iOS', () => {
    expect(project.readFile('ios/LiftlineDev/Info.plist')).toMatch(
      /NSAllowsLocalNetworking<\/key>\s*<true\/>/,
    );
  });

  it.each(PLATFORMS)('links every native module of the release on %s', async (platform) => {
    const releaseProject = copyProject('mobile-app');
    onTestFinished(releaseProject.removeCopy);
    const releasePackageNames = await releaseProject.listLinkedPackages(platform);

    const packageNames = await project.listLinkedPackages(platform);

    expect(packageNames).toEqual(expect.arrayContaining(releasePackageNames));
  });

  it.each(PLATFORMS)('does not link Firebase on %s', async (platform) => {
    expect(await project.listLinkedPackages(platform)).not.toContain('@react-native-firebase/app');
  });
});
