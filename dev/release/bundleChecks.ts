import { relative, sep } from 'node:path';

const MAX_BYTECODE_BYTES = 5_200_000;
const FORBIDDEN_DIRECTORIES = ['dev', 'e2e', '__tests__'];

interface Bundle {
  sourcePaths: string[];
  bytecodeBytes: number;
}

export function formatMegabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

export function listBundleErrors({
  sourcePaths,
  bytecodeBytes,
}: Bundle): string[] {
  const errors = sourcePaths
    .map(path => relative(process.cwd(), path))
    .filter(path => FORBIDDEN_DIRECTORIES.includes(path.split(sep)[0]))
    .map(path => `a release bundle must not contain ${path}`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    errors.push(
      `the bytecode must not exceed ${formatMegabytes(MAX_BYTECODE_BYTES)}, got ${formatMegabytes(bytecodeBytes)}`,
    );
  }
  return errors;
}
