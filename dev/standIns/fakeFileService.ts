import type {
  FileService,
  OutgoingFile,
  PickedFile,
} from '../../src/services/files';

export interface FakeFileService extends FileService {
  /** The next `pickFiles` takes these. */
  filesToPick: PickedFile[];
  sharedFiles: OutgoingFile[];
}

export function createMemoryFile(name: string, bytes: Uint8Array): PickedFile {
  const sizeBytes = bytes.length;
  return {
    name,
    sizeBytes,
    openContent: async () => ({
      sizeBytes,
      readBytes: async (start, end) => bytes.subarray(start, end),
    }),
  };
}

export function createFakeFileService(): FakeFileService {
  const filesToPick: PickedFile[] = [];
  const sharedFiles: OutgoingFile[] = [];
  return {
    filesToPick,
    sharedFiles,
    pickFiles: async () => filesToPick.splice(0),
    async shareFile(file) {
      sharedFiles.push(file);
    },
    captureView: async () => '',
  };
}
