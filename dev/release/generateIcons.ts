import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { lightTheme } from '../../src/styles/theme';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ICON_PATH =
  'ios/Turas/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const IOS_ICON_SIZE_PX = 1024;
const DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const { brandGold, brandTeal, brandSurface } = lightTheme.colors;

// The shapes of src/assets/logo.svg. The hill and the road extend beyond its 64 units,
// because a launcher crops and shifts the outer third of an adaptive icon.
const LOGO_SIZE = 64;
const HILL_PATH = 'M-19 53.75Q32 4.25 83 53.75V83H-19Z';
const CROSS_PATH = 'M32 9v21M25.5 16h13';
const ROAD_PATH =
  'M30.2 29C22 37 38 38 33 44C29 49 16 52 16 66Q16 75 21 83H49Q40 74 36 66C30 55 44 52 43 44C42 36 29 36 33.8 29Z';

function drawCross(color: string, width: number): string {
  return `<path d="${CROSS_PATH}" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}

function clipCorners(content: string, radius: number): string {
  return `<clipPath id="corners"><rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" rx="${radius}"/></clipPath>
    <g clip-path="url(#corners)">${content}</g>`;
}

const SKY = `<rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" fill="${brandGold}"/>`;

const FOREGROUND = `<path d="${HILL_PATH}" fill="${brandTeal}"/>
  <path d="${ROAD_PATH}" fill="${brandSurface}"/>${drawCross(brandSurface, 3.6)}`;

/** Android uses only the alpha channel of themed and notification icons. */
const SILHOUETTE = clipCorners(
  `<mask id="hill"><path d="${HILL_PATH}" fill="white"/><path d="${ROAD_PATH}"/></mask>
  <path d="${HILL_PATH}" fill="white" mask="url(#hill)"/>${drawCross('white', 4.6)}`,
  LOGO_SIZE / 2,
);

interface Icon {
  content: string;
  /** The space on each side of the logo, in its units. */
  margin: number;
}

const ANDROID_ICONS = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    sizeDp: 48,
    margin: 4,
    content: clipCorners(SKY + FOREGROUND, 12),
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_round',
    sizeDp: 48,
    margin: 3,
    content: clipCorners(SKY + FOREGROUND, LOGO_SIZE / 2),
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: 108,
    margin: 16,
    content: FOREGROUND,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    sizeDp: 108,
    margin: 36,
    content: SILHOUETTE,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    sizeDp: 24,
    margin: 2,
    content: SILHOUETTE,
  },
];

function renderIcon(
  { content, margin }: Icon,
  sizePx: number,
): ReturnType<typeof sharp> {
  const extent = LOGO_SIZE + 2 * margin;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
        viewBox="${-margin} ${-margin} ${extent} ${extent}">${content}</svg>`,
    ),
  );
}

async function generateIcons(): Promise<void> {
  for (const icon of ANDROID_ICONS) {
    for (const [density, scale] of Object.entries(DENSITY_SCALES)) {
      const path = `${ANDROID_RESOURCE_DIRECTORY}/${icon.type}-${density}/${icon.name}.png`;
      mkdirSync(dirname(path), { recursive: true });
      await renderIcon(icon, icon.sizeDp * scale).toFile(path);
    }
  }
  // App Store Connect rejects an icon that has an alpha channel.
  await renderIcon({ content: SKY + FOREGROUND, margin: 0 }, IOS_ICON_SIZE_PX)
    .removeAlpha()
    .toFile(IOS_ICON_PATH);
}

void generateIcons();
