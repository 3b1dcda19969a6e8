import { toPng } from 'html-to-image';
import {
  createBlobContent,
  type FileService,
  type PickedFile,
} from '../../../src/services/files';

const PHONE_PIXEL_RATIO = 3;

function convertFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    openContent: async () => createBlobContent(file),
  };
}

/** Picks with the browser's file dialog, and shares by downloading. */
export const browserFiles: FileService = {
  pickFiles() {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = true;
    return new Promise(resolve => {
      input.onchange = () => resolve([...input.files!].map(convertFile));
      input.oncancel = () => resolve([]);
      input.click();
    });
  },

  async shareFile({ name, mimeType, base64 }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = `data:${mimeType};base64,${base64}`;
    link.click();
  },

  async captureView(view) {
    // In react-native-web, a view's ref is its element.
    const dataUrl = await toPng(view as unknown as HTMLElement, {
      pixelRatio: PHONE_PIXEL_RATIO,
    });
    return dataUrl.split(',')[1];
  },
};
