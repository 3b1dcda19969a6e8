import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Page, type ViewportSize } from '@playwright/test';
import sharp from 'sharp';
import { findAccessibilityViolations } from './accessibility';
import type { TestPhone } from './TestPhone';

export const REGULAR_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const MAX_SCREENSHOT_ATTEMPTS = 5;

interface Variant {
  colorScheme: 'light' | 'dark';
  viewport: ViewportSize;
  fontScale: number;
}

const VARIANTS: Variant[] = [
  { colorScheme: 'light', viewport: REGULAR_VIEWPORT, fontScale: 1 },
  { colorScheme: 'dark', viewport: REGULAR_VIEWPORT, fontScale: 1 },
  { colorScheme: 'light', viewport: SMALL_VIEWPORT, fontScale: 1 },
  { colorScheme: 'dark', viewport: SMALL_VIEWPORT, fontScale: 1 },
];
const LARGE_TEXT_VARIANT: Variant = {
  colorScheme: 'light',
  viewport: SMALL_VIEWPORT,
  fontScale: 2,
};

export interface CaptureOptions {
  /** Adds the small phone at 200% text. */
  includeLargeText?: boolean;
  /** Runs before each picture, for example to scroll an element into view. */
  beforeCapture?(): Promise<void>;
}

async function applyVariant(phone: TestPhone, variant: Variant): Promise<void> {
  await phone.page.emulateMedia({ colorScheme: variant.colorScheme });
  await phone.page.setViewportSize(variant.viewport);
  await phone.setFontScale(variant.fontScale);
}

/** Repeats until two pictures are equal, because layout follows a resize over several frames. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let image: Buffer = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt++) {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}

/** Checks labels, contrast and target sizes on the regular phone, dark and then light. */
export async function checkScreen(
  { page }: TestPhone,
  name: string,
  { beforeCapture }: CaptureOptions = {},
): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await beforeCapture?.();
    // Polling lets a fading element reach its final contrast.
    await expect
      .configure({ soft: true })
      .poll(() => findAccessibilityViolations(page), `${name}/${colorScheme}`)
      .toEqual([]);
  }
}

/** Writes `screenshots/NAME/VARIANT.png`, and all variants side by side as `screenshots/NAME.png`. */
export async function captureScreen(
  phone: TestPhone,
  name: string,
  { includeLargeText = false, beforeCapture }: CaptureOptions = {},
): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, name);
  await mkdir(directory, { recursive: true });
  const variants = includeLargeText
    ? [...VARIANTS, LARGE_TEXT_VARIANT]
    : VARIANTS;
  const images: Buffer[] = [];

  for (const variant of variants) {
    const { colorScheme, viewport, fontScale } = variant;
    const variantName = `${colorScheme}-${viewport.width}${fontScale > 1 ? '-large-text' : ''}`;
    await applyVariant(phone, variant);
    await beforeCapture?.();
    const image = await takeStableScreenshot(phone.page);
    await writeFile(path.join(directory, `${variantName}.png`), image);
    images.push(await sharp(image).resize(viewport.width).toBuffer());
  }

  await sharp(images, {
    join: {
      across: images.length,
      shim: 12,
      background: '#8a9a98',
      halign: 'centre',
    },
  }).toFile(`${directory}.png`);
  await applyVariant(phone, VARIANTS[0]);
}
