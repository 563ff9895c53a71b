// Renders every app icon and launch screen image from assets/logo.svg. The output is committed.
import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { launchChromium } from './chromium';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Joulekit/Images.xcassets';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_LOGO_POINTS = 96;

/** The CSS that derives each variant from the logo, whose only `rect` is its background. */
const VARIANT_STYLES = {
  original: '',
  // iOS applies its own mask, and App Store Connect rejects an icon that has an alpha channel.
  opaqueSquare: 'rect { rx: 0 }',
  // Launchers before Android 8 expect a 44 dp shape on a 48 dp canvas.
  legacySquare: 'svg { scale: calc(44 / 48) }',
  legacyCircle: 'svg { scale: calc(44 / 48) } rect { rx: 50% }',
  // A launcher's mask shows the central 72 dp of an adaptive icon's 108 dp layers.
  adaptiveForeground: 'svg { scale: calc(72 / 108) } rect { display: none }',
};

interface IconImage {
  outputPath: string;
  variant: keyof typeof VARIANT_STYLES;
  pixelSize: number;
}

function listAndroidImages(density: string, scale: number): IconImage[] {
  const images = [
    { type: 'mipmap', name: 'ic_launcher', variant: 'legacySquare', dpSize: 48 },
    { type: 'mipmap', name: 'ic_launcher_round', variant: 'legacyCircle', dpSize: 48 },
    { type: 'mipmap', name: 'ic_launcher_foreground', variant: 'adaptiveForeground', dpSize: 108 },
    { type: 'drawable', name: 'launch_logo', variant: 'original', dpSize: LAUNCH_LOGO_POINTS },
  ] as const;
  return images.map(({ type, name, variant, dpSize }) => ({
    outputPath: `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`,
    variant,
    pixelSize: dpSize * scale,
  }));
}

function listImages(): IconImage[] {
  return [
    { outputPath: 'assets/logo.png', variant: 'original', pixelSize: 192 },
    {
      outputPath: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
      variant: 'opaqueSquare',
      pixelSize: 1024,
    },
    ...[2, 3].map((scale): IconImage => ({
      outputPath: `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      variant: 'original',
      pixelSize: LAUNCH_LOGO_POINTS * scale,
    })),
    ...Object.entries(ANDROID_DENSITY_SCALES).flatMap(([density, scale]) =>
      listAndroidImages(density, scale),
    ),
  ];
}

async function renderImage(page: Page, logoSvg: string, image: IconImage): Promise<void> {
  await page.setViewportSize({ width: image.pixelSize, height: image.pixelSize });
  await page.setContent(`
    <style>
      svg { position: fixed; inset: 0; width: 100vw; height: 100vh }
      ${VARIANT_STYLES[image.variant]}
    </style>
    ${logoSvg}`);
  await page.screenshot({
    path: image.outputPath,
    omitBackground: image.variant !== 'opaqueSquare',
  });
}

async function buildAppIcons(): Promise<void> {
  const logoSvg = readFileSync('assets/logo.svg', 'utf8');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const image of listImages()) await renderImage(page, logoSvg, image);
  } finally {
    await browser.close();
  }
}

void buildAppIcons();
