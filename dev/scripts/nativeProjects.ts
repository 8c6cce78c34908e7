/** Checks that the native projects declare what the app's JavaScript relies on. */
import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {PROJECT_DIRECTORY} from './environment';

function assertFileContains(filePath: string, expectedFragments: string[]): void {
  const content = readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
  for (const fragment of expectedFragments) {
    assert.ok(content.includes(fragment), `${filePath} does not contain ${fragment}`);
  }
}

export function checkAndroidProject(): void {
  const permissions = [
    'CAMERA',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ];
  assertFileContains('android/app/src/main/AndroidManifest.xml', [
    ...permissions.map(name => `"android.permission.${name}" />`),
    'android:allowBackup="false"',
    'android:dataExtractionRules',
    'android:name=".BackgroundFetchJob"',
    'android:scheme="fillrun"',
    'android:path="/auth/open"',
  ]);
  assertFileContains('android/app/build.gradle', [
    'applicationId "com.fillrun.app"',
    '"../../src/assets"',
    'signingConfig signingConfigs.release',
  ]);
}

export function checkIosProject(): void {
  const fontFiles = readdirSync(path.join(PROJECT_DIRECTORY, 'src/assets/fonts')).filter(name =>
    name.endsWith('.ttf'),
  );
  assertFileContains('ios/Fillrun/Info.plist', [
    ...[...fontFiles, 'Ionicons.ttf', 'fillrun', 'fetch', 'com.transistorsoft.fetch'].map(
      value => `<string>${value}</string>`,
    ),
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
  assertFileContains('ios/Fillrun.xcodeproj/project.pbxproj', [
    ...fontFiles.map(name => `${name} in Resources`),
    'CODE_SIGN_ENTITLEMENTS',
    'check-release-settings.sh',
    '"com.fillrun.app"',
  ]);
  assertFileContains('ios/Podfile', ["'Camera'", "'LocationWhenInUse'", "'Notifications'"]);
}

export function checkIosReleaseSettings(): void {
  const iosDirectory = path.join(PROJECT_DIRECTORY, 'ios');
  const cases = [
    ['Debug', 'http://localhost:8000', '', 0],
    ['Release', 'https://example.com', 'example.com', 0],
    ['Release', 'http://example.com', 'example.com', 1],
    ['Release', 'https://example.com', '', 1],
  ] as const;
  for (const [CONFIGURATION, API_URL, IOS_LINK_HOST, expectedStatus] of cases) {
    const settings = {CONFIGURATION, API_URL, IOS_LINK_HOST};
    const {status} = spawnSync(path.join(iosDirectory, 'check-release-settings.sh'), {
      env: {...process.env, ...settings, SRCROOT: iosDirectory, NODE_BINARY: process.execPath},
    });
    assert.equal(status, expectedStatus, `Exit status for ${JSON.stringify(settings)}`);
  }
}
