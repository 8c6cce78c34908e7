/** Checks of the phone app that need neither Xcode nor the Android SDK. */
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {runInNewContext} from 'node:vm';

import {OUTPUT_DIRECTORY, PROJECT_DIRECTORY, runScript} from './environment';
import {checkAndroidProject, checkIosProject, checkIosReleaseSettings} from './nativeProjects';

type Platform = 'android' | 'ios';

const BUILD_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'native');
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;
const UNLINKED_PACKAGE: Record<Platform, string> = {
  android: 'react-native-background-fetch',
  ios: 'react-native-vision-camera-barcode-scanner',
};

function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Builds a release bundle, compiles it with hermesc, and returns its path. */
function buildBundle(platform: Platform, entryFile: string): string {
  const bundlePath = path.join(BUILD_DIRECTORY, `${path.parse(entryFile).name}.${platform}.bundle`);
  runCommand('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--assets-dest=${BUILD_DIRECTORY}`,
    `--entry-file=${entryFile}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  runCommand(HERMESC_PATH, ['-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath]);
  return bundlePath;
}

function listSourceFiles(bundlePath: string): string[] {
  const {sections}: {sections: {map: {sources: string[]}}[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative(PROJECT_DIRECTORY, source));
}

function checkBundle(platform: Platform): void {
  const sources = listSourceFiles(buildBundle(platform, 'index.js'));
  const developmentSources = sources.filter(source =>
    /^(dev|e2e)\/|\.test\.|\/react-(dom|native-web)\//.test(source),
  );
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development code`);

  const config: {dependencies: Record<string, {platforms: Record<Platform, object | null>}>} =
    JSON.parse(runCommand('npx', ['react-native', 'config']));
  for (const [name, {platforms}] of Object.entries(config.dependencies)) {
    const isExpected = name !== UNLINKED_PACKAGE[platform];
    const isBundled = sources.some(source => source.startsWith(`node_modules/${name}/`));
    assert.equal(platforms[platform] !== null, isExpected, `Autolinking of ${name} on ${platform}`);
    assert.ok(isExpected || !isBundled, `The ${platform} bundle imports the unlinked ${name}`);
  }
}

/** Runs the bundled polyfills on an Intl that has only what systemLocale.ts reads. */
function checkIntlPolyfills(): void {
  const bundle = readFileSync(buildBundle('android', 'dev/scripts/intlProbe.js'), 'utf8');
  const minimalIntl = 'Intl = {DateTimeFormat: class { resolvedOptions() { return {}; } }};';
  const output = runInNewContext(`${minimalIntl}\n${bundle}\nprobeOutput`);
  assert.equal(output, '2027-01-10 | Jul 1, 5:30 PM | $1,234.50 | ¥1,500');
}

function checkCodegen(): void {
  runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${BUILD_DIRECTORY}`,
  ]);
}

const CHECKS = {
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  'iOS release settings': checkIosReleaseSettings,
  'Android release bundle and autolinking': () => checkBundle('android'),
  'iOS release bundle and autolinking': () => checkBundle('ios'),
  'Intl polyfills': checkIntlPolyfills,
  Codegen: checkCodegen,
};

runScript(async () => {
  mkdirSync(BUILD_DIRECTORY, {recursive: true});
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    runCheck();
    console.log(`${name}: passed`);
  }
});
