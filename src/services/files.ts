import type { View } from 'react-native';

export interface FileContent {
  sizeBytes: number;
  /** `end` is exclusive, and may exceed `sizeBytes`. */
  readBytes(start: number, end: number): Promise<Uint8Array>;
}

export interface PickedFile {
  name: string;
  /** Null when the file's provider does not report it. */
  sizeBytes: number | null;
  /** Call at most once. */
  openContent(): Promise<FileContent>;
}

export interface OutgoingFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  base64: string;
}

export interface FileService {
  /** Resolves with no files when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Opens the share sheet. It also resolves when the user cancels. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Returns a PNG of `view` in base64. On Android, `view` must not be collapsable. */
  captureView(view: View): Promise<string>;
}

export function createBlobContent(blob: Blob): FileContent {
  return {
    sizeBytes: blob.size,
    // React Native's Blob has no arrayBuffer method.
    readBytes: async (start, end) =>
      new Uint8Array(await new Response(blob.slice(start, end)).arrayBuffer()),
  };
}
