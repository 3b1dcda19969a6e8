import { readFileSync } from 'node:fs';
import { name as appName } from '../../app.json';
import { scripts } from '../../package.json';
import { typography } from '../../src/styles/theme';

// Nothing here compiles the projects. These tests guard the settings that the adapters rely on.

const ANDROID_DIRECTORY = 'android/app/src/main';
const manifest = readFileSync(
  `${ANDROID_DIRECTORY}/AndroidManifest.xml`,
  'utf8',
);
const infoPlist = readFileSync('ios/Turas/Info.plist', 'utf8');

test.each([
  `${ANDROID_DIRECTORY}/java/ie/turas/app/MainActivity.kt`,
  'ios/Turas/SceneDelegate.swift',
])('%s starts the component that index.js registers', path => {
  expect(readFileSync(path, 'utf8')).toContain(`"${appName}"`);
});

test('Android declares a foreground service of type location', () => {
  expect(manifest).toContain('android:foregroundServiceType="location"');
  expect(manifest).toContain('android.permission.FOREGROUND_SERVICE_LOCATION');
});

test('iOS declares the location background mode', () => {
  expect(infoPlist).toMatch(
    /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>location<\/string>/,
  );
});

test('the geolocation patch is applied', () => {
  const source = readFileSync(
    'node_modules/@react-native-community/geolocation/ios/RNCGeolocation.mm',
    'utf8',
  );

  expect(source).toContain('pausesLocationUpdatesAutomatically = NO');
});

test('iOS declares the audio background mode', () => {
  expect(infoPlist).toMatch(
    /<string>location<\/string>\s*<string>audio<\/string>/,
  );
});

test.each([
  ['android/src/main/java/com/speech/RNSpeechModule.kt', 'MODE_NORMAL'],
  ['ios/RNSpeech.mm', 'session.promptStyle'],
])('the speech patch makes %s check for a call', (path, expectedText) => {
  expect(
    readFileSync(`node_modules/@mhpdev/react-native-speech/${path}`, 'utf8'),
  ).toContain(expectedText);
});

test('the maps patch is applied', () => {
  const source = readFileSync(
    'node_modules/react-native-maps/android/src/main/java/com/rnmaps/maps/MapPolyline.java',
    'utf8',
  );

  expect(source).toContain('addPolyline(createPolylineOptions())');
});

test('both projects bundle the heading font', () => {
  const fileName = `${typography.title.fontFamily}.ttf`;
  const font = readFileSync(`src/assets/fonts/${fileName}`);
  const androidFont = readFileSync(
    `${ANDROID_DIRECTORY}/assets/fonts/${fileName}`,
  );

  expect(androidFont.equals(font)).toBe(true);
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

test('the android script passes its arguments to run-android', () => {
  expect(scripts.android).toMatch(/run-android$/);
});

test('the standalone settings pass the HTTPS check of a release build', () => {
  expect(readFileSync('dev/standalone.env', 'utf8')).toMatch(
    /^API_BASE_URL=https:\/\//m,
  );
});

test('both projects declare the scheme of invitation links', () => {
  expect(manifest).toContain('android:scheme="turas" android:host="join"');
  expect(infoPlist).toMatch(
    /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>turas<\/string>/,
  );
});
