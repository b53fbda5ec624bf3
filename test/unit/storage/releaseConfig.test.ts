import { execFileSync } from 'node:child_process';
import { ANDROID_MAX_TOTAL_BYTES } from '../../../dev/memoryStorage';

interface XmlElement {
    $: Record<string, string>;
}

/** The native configuration after every config plugin has run. Needs no native SDK. */
const { android, ios } = JSON.parse(
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
        encoding: 'utf8',
    })
)._internal.modResults;

test('an Android release asks only for vibration and is left out of cloud backups', () => {
    const { manifest } = android.manifest;
    const listPermissions = (isRemoved: boolean) =>
        (manifest['uses-permission'] as XmlElement[])
            .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
            .map(({ $ }) => $['android:name']);
    expect(listPermissions(false)).toEqual(['android.permission.VIBRATE']);
    expect(listPermissions(true)).toContain('android.permission.INTERNET');
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test("Android's database has the capacity that the memory storage models", () => {
    const value = String(ANDROID_MAX_TOTAL_BYTES / 1024 ** 2);
    expect(android.gradleProperties).toContainEqual({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value });
});

test('iOS asks for no permission, and only an iPad rotates', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
    expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});
