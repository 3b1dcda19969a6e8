import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { fileService } from '../../src/native/files';

jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual(
    '../../node_modules/@react-native-documents/picker/src/errors',
  ),
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

async function pickFile(copyResult: object) {
  jest
    .mocked(pick)
    .mockResolvedValue([
      { uri: 'content://downloads/7', name: 'Walk #1.GPX', size: 6 },
    ]);
  jest.mocked(keepLocalCopy).mockReset().mockResolvedValue([copyResult]);
  const [file] = await fileService.pickFiles();
  return file;
}

test('reports the name and size of a file without copying it', async () => {
  const file = await pickFile({});

  expect(file).toMatchObject({ name: 'Walk #1.GPX', sizeBytes: 6 });
  expect(pick).toHaveBeenLastCalledWith({ allowMultiSelection: true });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('reads a range of bytes from the local copy', async () => {
  const file = await pickFile({
    status: 'success',
    localUri: 'file:///cache/1/picked',
  });
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(new Response('<gpx/>'));

  const content = await file.openContent();

  expect(fetchSpy).toHaveBeenCalledWith('file:///cache/1/picked');
  expect(Buffer.from(await content.readBytes(1, 100)).toString()).toBe('gpx/>');
});

test('rejects when the copy fails, which the library reports as a result', async () => {
  const file = await pickFile({ status: 'error', copyError: 'no space' });

  await expect(file.openContent()).rejects.toThrow('no space');
});

test('gives no files when the picker is cancelled', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await fileService.pickFiles()).toEqual([]);
});

test('shares a file under its own name, from private storage, and accepts a cancellation', async () => {
  await fileService.shareFile({
    name: 'walk.gpx',
    mimeType: 'application/gpx+xml',
    base64: 'PGdweC8+',
  });

  expect(Share.open).toHaveBeenCalledWith({
    urls: ['data:application/gpx+xml;base64,PGdweC8+'],
    filenames: ['walk.gpx'],
    type: 'application/gpx+xml',
    useInternalStorage: true,
    failOnCancel: false,
  });
});
