import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import {
  createBlobContent,
  type FileContent,
  type FileService,
} from '../services/files';

/** `fetch` reads a `file:` URL, but not Android's `content:`. The bytes stay in native memory. */
async function openContent(uri: string): Promise<FileContent> {
  const [copy] = await keepLocalCopy({
    // Each copy gets its own directory.
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const response = await fetch(copy.localUri);
  return createBlobContent(await response.blob());
}

export const fileService: FileService = {
  async pickFiles() {
    try {
      // Every type is allowed, because providers report GPX under many types or none.
      const documents = await pick({ allowMultiSelection: true });
      return documents.map(({ name, size, uri }) => ({
        name: name ?? uri.slice(uri.lastIndexOf('/') + 1),
        sizeBytes: size,
        openContent: () => openContent(uri),
      }));
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },

  async shareFile({ name, mimeType, base64 }) {
    await Share.open({
      // With `url`, Android derives the extension from the MIME type, and may not know GPX's.
      urls: [`data:${mimeType};base64,${base64}`],
      filenames: [name],
      type: mimeType,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },

  captureView: view => captureRef(view, { format: 'png', result: 'base64' }),
};
