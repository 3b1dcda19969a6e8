import createQrCode from 'qrcode-generator';

/** The blank margin that scanners need, in modules. */
const QUIET_ZONE_SIZE = 4;

/** Returns SVG path data for the dark modules of a square of `size`. `text` must be ASCII. */
export function createQrPath(text: string): { path: string; size: number } {
  const code = createQrCode(0, 'M');
  code.addData(text);
  code.make();

  const moduleCount = code.getModuleCount();
  let path = '';
  for (let row = 0; row < moduleCount; row++) {
    for (let column = 0; column < moduleCount; column++) {
      if (code.isDark(row, column)) {
        path += `M${column + QUIET_ZONE_SIZE} ${row + QUIET_ZONE_SIZE}h1v1h-1z`;
      }
    }
  }
  return { path, size: moduleCount + 2 * QUIET_ZONE_SIZE };
}
