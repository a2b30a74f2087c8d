import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { palettes } from './src/theme/palette';

// Introspection runs every config plugin and returns the native files that a build would get.
const resolved = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: __dirname,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { ios, android } = resolved._internal.modResults;

const resource = (name: string, value: string) => ({
  $: expect.objectContaining({ name }),
  _: value,
});

describe('the resolved Expo config', () => {
  it('names the app and opens its invite links', () => {
    expect(ios.infoPlist.CFBundleDisplayName).toBe('Ayah Grove');
    expect(android.strings.resources.string).toContainEqual(resource('app_name', 'Ayah Grove'));
    expect([resolved.ios.bundleIdentifier, resolved.android.package]).toEqual([
      'app.ayahgrove',
      'app.ayahgrove',
    ]);
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('ayahgrove');
    expect(JSON.stringify(android.manifest)).toContain('"android:scheme":"ayahgrove"');
  });

  it("raises Android's storage limit to 64 MB", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });

  it("lets both platforms follow the phone's theme", () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
    expect(android.strings.resources.string).toContainEqual(
      resource('expo_system_ui_user_interface_style', 'automatic'),
    );
  });

  it('shows nothing bright before the theme is known', () => {
    const { light, dark } = palettes;
    expect(android.colors.resources.color).toContainEqual(
      resource('splashscreen_background', light.forest),
    );
    expect(android.colorsNight.resources.color).toContainEqual(
      resource('splashscreen_background', dark.canvas),
    );
    expect(android.colors.resources.color).toContainEqual(
      resource('activityBackground', dark.canvas),
    );
    expect(ios.infoPlist.RCTRootViewBackgroundColor).toBe(Number(dark.canvas.replace('#', '0xFF')));
  });

  it('has a 1024 icon without transparency, as the App Store asks', () => {
    const png = readFileSync(join(__dirname, resolved.icon));
    const OPAQUE_RGB = 2;
    expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([1024, 1024, OPAQUE_RGB]);
  });
});
