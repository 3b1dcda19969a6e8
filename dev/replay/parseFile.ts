import { readFile } from 'node:fs/promises';

/** Reads `file` with `parseText`. An error's message starts with the file name. */
export async function parseFile<Result>(
  file: string,
  parseText: (text: string) => Result,
): Promise<Result> {
  try {
    return parseText(await readFile(file, 'utf8'));
  } catch (error) {
    throw new Error(`${file}: ${(error as Error).message}`, { cause: error });
  }
}
