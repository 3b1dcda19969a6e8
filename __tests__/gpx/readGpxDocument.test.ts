import { createFakeClock } from '../../dev/standIns';
import { parseGpxTime } from '../../src/gpx/parseGpxTime';
import { readGpxWalks } from '../../src/gpx/readGpxWalks';
import {
  buildGpx,
  buildGpxPoints,
  buildGpxTrack,
  GPX_START_MS,
  readGpx,
} from '../support/gpxBuilders';

const GPX = buildGpx(buildGpxTrack(buildGpxPoints(), 'Dún Chaoin'));
const UTF_16_GPX = `\ufeff${GPX.replace('UTF-8', 'UTF-16')}`;

test.each([
  ['a plain file', GPX],
  ['a byte order mark', `\ufeff${GPX}`],
  ['CRLF', GPX.replaceAll('\n', '\r\n')],
  ['a blank first line', `\n${GPX}`],
  ['padding after the root', `${GPX}\0\0\0`],
  ['UTF-16LE', Buffer.from(UTF_16_GPX, 'utf16le')],
  ['UTF-16BE', Buffer.from(UTF_16_GPX, 'utf16le').swap16()],
  ['Latin-1', Buffer.from(GPX.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
  ['a namespace prefix', GPX.replace(/<(\/?)(?=\w)/g, '<$1ns2:')],
  ['single quotes', GPX.replaceAll('"', "'")],
  ['CDATA', GPX.replace('Dún', '<![CDATA[Dún]]>')],
  [
    'extensions that have their own times and names',
    GPX.replaceAll(
      '</trkpt>',
      '<extensions><x:hr>90</x:hr><x:time>2020-01-01T00:00:00Z</x:time></extensions></trkpt>',
    ).replace(
      '</name>',
      '</name><extensions><x:name>Red</x:name></extensions>',
    ),
  ],
])('reads %s', async (_name, content) => {
  const { walks, refusals } = await readGpx(content);

  expect(refusals).toEqual([]);
  expect(walks).toHaveLength(1);
  expect(walks[0].walk).toMatchObject({
    focus: 'Dún Chaoin',
    startedAtMs: GPX_START_MS,
    movingSeconds: 600,
  });
  expect(walks[0].walk.distanceM).toBeCloseTo(840, -1);
});

test.each([
  ['empty', ''],
  ['archive', 'PK\x03\x04'],
  ['archive', Buffer.from([0x1f, 0x8b, 0x08])],
  ['fit', '\x0e\x10\x00\x00\x00\x00\x00\x00.FIT'],
  ['tcx', '<TrainingCenterDatabase></TrainingCenterDatabase>'],
  ['kml', '<kml></kml>'],
  ['notGpx', '<!DOCTYPE html><html><p>Sign in</html>'],
  ['notGpx', 't,lat,lng\n'.repeat(100_000)],
  ['malformed', GPX.slice(0, -200)],
  ['malformed', GPX.replace('</trkseg>', '')],
  ['malformed', buildGpx(`<!--${' '.repeat(1_000_000)}`)],
  ['plannedRoute', buildGpx('<rte><rtept lat="53" lon="-9"/></rte>')],
  ['noTrack', buildGpx('<wpt lat="53" lon="-9"/><trk><trkseg/></trk>')],
])('refuses a file as %s (case %#)', async (reason, content) => {
  expect(await readGpx(content)).toEqual({ walks: [], refusals: [{ reason }] });
});

test('refuses a file over 20 MB without opening it', async () => {
  const file = {
    name: 'large.gpx',
    sizeBytes: 20 * 1024 * 1024 + 1,
    openContent: jest.fn(),
  };

  const { refusals } = await readGpxWalks(file, { clock: createFakeClock() });

  expect(refusals).toEqual([{ reason: 'tooLarge' }]);
  expect(file.openContent).not.toHaveBeenCalled();
});

test('refuses a file that cannot be opened', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const openContent = () =>
    Promise.reject(new Error('the provider is offline'));

  const { refusals } = await readGpxWalks(
    { name: 'walk.gpx', sizeBytes: null, openContent },
    { clock: createFakeClock() },
  );

  expect(refusals).toEqual([{ reason: 'unreadable' }]);
});

test('decodes character references, and expands no declared entity', async () => {
  const doctype = '<!DOCTYPE gpx [<!ENTITY a "ha"><!ENTITY b "&a;&a;&a;">]>';
  const gpx = GPX.replace('<gpx', `${doctype}<gpx`).replace(
    'Dún Chaoin',
    '&b; &amp;#250; &#250; &#128591;',
  );

  const { walks } = await readGpx(gpx);

  expect(walks[0].walk.focus).toBe('&b; &#250; ú 🙏');
});

test.each([
  ['2026-06-01T08:00:00Z', GPX_START_MS],
  ['2026-06-01T10:00:00+02:00', GPX_START_MS],
  ['2026-06-01T13:30:00+0530', GPX_START_MS],
  ['2026-06-01T04:00-04', GPX_START_MS],
  ['\n 2026-06-01 08:00:00 ', GPX_START_MS],
  ['2026-06-01T08:00:00.2500000Z', GPX_START_MS + 250],
  ['1970-01-01T00:00:05Z', null],
  ['2026-13-01T08:00:00Z', null],
  ['01/06/2026 08:00', null],
])('parses the time %j', (text, expectedTimeMs) => {
  expect(parseGpxTime(text)).toBe(expectedTimeMs);
});
