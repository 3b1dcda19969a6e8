import type { FileRefusal } from './types';

export class GpxFileError extends Error {
  readonly refusal: FileRefusal;

  constructor(refusal: FileRefusal) {
    super(`the file cannot be imported: ${refusal}`);
    this.refusal = refusal;
  }
}
