import configPlugins from 'expo/config-plugins.js';
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import plist from 'plist';

import { PROJECT_DIRECTORY } from '../../dev/paths.js';

const CONFIG_PATHS = ['app.config.js', 'package.json', 'assets', 'plugins'];
const PREBUILD_TIMEOUT_MS = 300_000;

let directory;
let manifest;
let infoPlist;
let entitlements;

function runExpo(commandArguments, variables) {
  return promisify(execFile)('node_modules/.bin/expo', commandArguments, {
    cwd: directory,
    env: {
      PATH: process.env.PATH,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...variables,
    },
  });
}

function readOutput(relativePath) {
  return readFile(path.join(directory, relativePath), 'utf8');
}

// Prebuild writes into the project, so it runs on a temporary copy.
beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'yau-lok-prebuild-'));
  for (const name of CONFIG_PATHS) {
    await cp(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  await symlink(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], { GOOGLE_MAPS_API_KEY: 'test-maps-key' });

  const manifestXml = await readOutput('android/app/src/main/AndroidManifest.xml');
  ({ manifest } = await configPlugins.XML.parseXMLAsync(manifestXml));
  infoPlist = plist.parse(await readOutput('ios/YauLok/Info.plist'));
  entitlements = plist.parse(await readOutput('ios/YauLok/YauLok.entitlements'));
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rm(directory, { recursive: true }));

describe('the Android project', () => {
  function listPermissions(mergeRule) {
    return manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] === mergeRule)
      .map(({ $: attributes }) => attributes['android:name']);
  }

  test('declares exact alarms and foreground location, and no background location', () => {
    expect(listPermissions()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('removes the push permission of the notification library', () => {
    expect(listPermissions('remove')).toContain('com.google.android.c2dm.permission.RECEIVE');
  });

  test('keeps the rider’s data out of backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('has the Google Maps key', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-maps-key' },
    });
  });

  test('embeds three weights of Figtree as one family', async () => {
    const fontFamily = await readOutput('android/app/src/main/res/font/xml_figtree.xml');

    expect(fontFamily.match(/(?<=fontWeight=")\d+/g)).toEqual(['400', '600', '700']);
  });

  test('has a Chinese name', async () => {
    const strings = await readOutput('android/app/src/main/res/values-b+zh+Hant/strings.xml');

    expect(strings).toContain('有落');
  });
});

describe('the iOS project', () => {
  test('has the time-sensitive entitlement, and none for push', () => {
    expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
  });

  test('has purpose texts for location while in use and for the linked Core Motion', () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort()
    ).toEqual(['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription']);
  });

  test('runs in the background only for speech and location', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  test('refuses cleartext requests to the internet', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('embeds the text and icon fonts', () => {
    expect(infoPlist.UIAppFonts).toEqual([
      'Figtree_400Regular.ttf',
      'Figtree_600SemiBold.ttf',
      'Figtree_700Bold.ttf',
      'MaterialDesignIcons.ttf',
    ]);
  });

  test('has a Chinese permission text', async () => {
    const strings = await readOutput('ios/YauLok/Supporting/zh-Hant.lproj/InfoPlist.strings');

    expect(strings).toContain('NSLocationWhenInUseUsageDescription = "「有落」');
  });
});

test.each([undefined, 'http://api.example.org', 'api.example.org'])(
  'a release bundle fails when EXPO_PUBLIC_API_URL is %p',
  async (apiUrl) => {
    await expect(runExpo(['export'], { EXPO_PUBLIC_API_URL: apiUrl })).rejects.toThrow(
      'A release build requires EXPO_PUBLIC_API_URL'
    );
  }
);
