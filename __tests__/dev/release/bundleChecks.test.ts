import { resolve } from 'node:path';
import { listBundleErrors } from '../../../dev/release/bundleChecks';

test('accepts a bundle at the size limit with a dev directory inside a package', () => {
  const sourcePaths = [
    resolve('src/App.tsx'),
    resolve('node_modules/library/dev/index.js'),
  ];

  expect(listBundleErrors({ sourcePaths, bytecodeBytes: 5_200_000 })).toEqual(
    [],
  );
});

test('rejects a module from dev/', () => {
  const sourcePaths = [resolve('dev/standIns/index.ts')];

  expect(listBundleErrors({ sourcePaths, bytecodeBytes: 1 })).toEqual([
    expect.stringContaining('must not contain dev'),
  ]);
});

test('rejects bytecode over the size limit', () => {
  expect(
    listBundleErrors({ sourcePaths: [], bytecodeBytes: 5_300_000 }),
  ).toEqual(['the bytecode must not exceed 5.20 MB, got 5.30 MB']);
});
