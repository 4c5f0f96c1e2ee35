// Renders assets/icon.svg into both native projects. Usage: npm run icons -- [chromium path]
import { chromium, type Page } from '@playwright/test';
import { readFile, writeFile } from 'node:fs/promises';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Tideover/Images.xcassets';
const SOURCE_SIZE = 48;

const BITMAPS = [
  // iOS rounds the app icon itself, and rejects one that has an alpha channel.
  { path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, size: 1024, isRounded: false },
  { path: `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@2x.png`, size: 192, isRounded: true },
  { path: `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@3x.png`, size: 288, isRounded: true },
  // Android 7 has no adaptive icons.
  ...Object.entries({ mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 }).map(
    ([density, size]) => ({
      path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      size,
      isRounded: true,
    }),
  ),
];

/** `viewportSize` is in the source's units, so a larger one adds a margin around the mark. */
const VECTOR_DRAWABLES = [
  // A launcher may mask everything outside the central 66 dp circle.
  { name: 'ic_launcher_foreground', sizeDp: 108, viewportSize: 80 },
  { name: 'ic_notification', sizeDp: 24, viewportSize: 38 },
];

function readVectorPaths(page: Page): Promise<string[]> {
  return page.locator('path').evaluateAll(paths =>
    paths.map(path => {
      const { strokeOpacity, strokeWidth } = getComputedStyle(path);
      return `        <path
            android:pathData="${path.getAttribute('d')}"
            android:strokeAlpha="${strokeOpacity}"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="${parseFloat(strokeWidth)}" />`;
    }),
  );
}

function buildVectorDrawable(paths: string[], sizeDp: number, viewportSize: number): string {
  const offset = (viewportSize - SOURCE_SIZE) / 2;
  return `<!-- Generated from assets/icon.svg by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    <group android:translateX="${offset}" android:translateY="${offset}">
${paths.join('\n')}
    </group>
</vector>
`;
}

async function generateIcons(executablePath: string | undefined): Promise<void> {
  const svg = await readFile('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();

  for (const { path, size, isRounded } of BITMAPS) {
    const style = `body { margin: 0 } svg { display: block; border-radius: ${isRounded ? 24 : 0}% }`;
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>${style}</style>${svg}`);
    await page.screenshot({ path, omitBackground: isRounded });
  }

  const paths = await readVectorPaths(page);
  for (const { name, sizeDp, viewportSize } of VECTOR_DRAWABLES) {
    const drawable = buildVectorDrawable(paths, sizeDp, viewportSize);
    await writeFile(`${ANDROID_RESOURCES}/drawable/${name}.xml`, drawable);
  }
  await browser.close();
}

void generateIcons(process.argv[2]);
