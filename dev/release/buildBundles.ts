import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { formatMegabytes, listBundleErrors } from './bundleChecks';

const OUTPUT_DIRECTORY = 'build';
const REACT_NATIVE_CLI_PATH = 'node_modules/react-native/cli.js';
const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_BINARIES[process.platform]}`;

/** Uses the options of the Gradle and Xcode release builds. Returns the failed checks. */
function buildBundle(platform: string): string[] {
  const bundlePath = `${OUTPUT_DIRECTORY}/index.${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/index.${platform}.hbc`;

  execFileSync(process.execPath, [
    REACT_NATIVE_CLI_PATH,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}`,
  ]);
  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const sourcePaths: string[] = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  ).sources;
  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(
    `${bytecodePath}: ${formatMegabytes(bytecodeBytes)} from ${sourcePaths.length} modules`,
  );
  return listBundleErrors({ sourcePaths, bytecodeBytes }).map(
    error => `${platform}: ${error}`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const error of ['android', 'ios'].flatMap(buildBundle)) {
  console.error(error);
  process.exitCode = 1;
}
