import { resolve } from 'node:path';
import { listBundleErrors } from '../../../dev/release/bundleChecks';

test('accepts a bundle at the size limit with a dev directory inside a package', () => {
  const sourcePaths = [
    resolve('src/App.tsx'),
    resolve('node_modules/library/dev/index.js'),
  ];

  expect(listBundleErrors({ sourcePaths, bytecodeBytes: 4_500_000 })).toEqual(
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
    listBundleErrors({ sourcePaths: [], bytecodeBytes: 4_600_000 }),
  ).toEqual(['the bytecode must not exceed 4.50 MB, got 4.60 MB']);
});
