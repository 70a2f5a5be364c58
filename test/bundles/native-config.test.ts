import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { test } from 'node:test';

const { ios, android } = JSON.parse(
  execSync('expo config --type introspect --json', { encoding: 'utf8' }),
)._internal.modResults;

test('Info.plist declares the scene delegate that the iOS 27 SDK requires', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;

  assert.equal(
    UISceneConfigurations.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName,
    'EXExpoAppSceneDelegate',
  );
});

for (const key of [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
]) {
  test(`Info.plist has a purpose string in ${key}`, () => {
    assert.match(ios.infoPlist[key], /^Platebell/);
  });
}

test('AndroidManifest.xml sets io.sentry.anr.enable to false', () => {
  const metadata = android.manifest.manifest.application[0]['meta-data'].find(
    ({ $: attributes }) => attributes['android:name'] === 'io.sentry.anr.enable',
  );

  assert.equal(metadata.$['android:value'], 'false');
});
