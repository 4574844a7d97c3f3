import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { scratchFolder } from './support/folders';

const root = fileURLToPath(new URL('../..', import.meta.url));

test('the generated phone projects ask only for what the app uses', () => {
  const project = scratchFolder();
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    cpSync(path.join(root, 'mobile', name), path.join(project, name), { recursive: true });
  symlinkSync(path.join(root, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  const template = path.join(root, 'node_modules/expo/template.tgz');
  execFileSync(
    process.execPath,
    [path.join(root, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install', '--template', template],
    {
      cwd: project,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
  const generated = (ending) => {
    const file = readdirSync(project)
      .filter((name) => ['android', 'ios'].includes(name))
      .flatMap((folder) =>
        readdirSync(path.join(project, folder), { recursive: true }).map((name) => path.join(project, folder, name)),
      )
      .find((name) => name.endsWith(path.normalize(ending)));
    return readFileSync(file, 'utf8');
  };

  const manifest = generated('main/AndroidManifest.xml');
  const granted = [
    ...manifest.matchAll(/<uses-permission android:name="android.permission.(\w+)"(?![^>]*tools:node="remove")/g),
  ];
  expect(granted.map(([, name]) => name).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest).toMatch(/WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/);
  expect(manifest).toContain('android:scheme="deltanautico"');
  expect(manifest).toContain('android:fullBackupContent="@xml/secure_store_backup_rules"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/secure_store_data_extraction_rules"');

  const usages = (text) => [...new Set(text.match(/NS\w+UsageDescription/g))].sort();
  const expected = [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];
  for (const file of ['/Info.plist', 'es.lproj/InfoPlist.strings', 'en.lproj/InfoPlist.strings'])
    expect(usages(generated(file))).toEqual(expected);
  expect(generated('/Info.plist')).toContain('<string>deltanautico</string>');
});
