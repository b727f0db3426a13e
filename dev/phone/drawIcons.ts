/** Redraws the native icons and launch marks from the app's own mark. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { keyPath } from '@/components/BrandMark/keyPath';
import { palettes } from '@/theme/palettes';

const { brand, onBrand } = palettes.light;
const drawables = 'android/app/src/main/res/drawable';
const catalogue = 'ios/Kerbkey/Images.xcassets';

/** The key is 100 wide; a larger box leaves a margin around it. */
const margin = (box: number) => (box - 100) / 2;

const svg = (size: number, box: number) => `\
<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${box} ${box}">
  <path transform="translate(${[
    margin(box),
    margin(box),
  ]})" fill="${onBrand}" fill-rule="evenodd" d="${keyPath}"/>
</svg>
`;

const vectorDrawable = (dp: number, box: number) => `\
<!-- Drawn by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${box}"
    android:viewportHeight="${box}">
    <group
        android:translateX="${margin(box)}"
        android:translateY="${margin(box)}">
        <path
            android:fillColor="${onBrand}"
            android:fillType="evenOdd"
            android:pathData="${keyPath}" />
    </group>
</vector>
`;

function save(file: string, content: string | Buffer) {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, content);
}

save(`${drawables}/ic_launcher_foreground.xml`, vectorDrawable(108, 232));
save(`${drawables}/ic_notification.xml`, vectorDrawable(24, 108));
save(`${drawables}/brand_mark.xml`, vectorDrawable(192, 156));
save(`${catalogue}/LaunchMark.imageset/LaunchMark.svg`, svg(156, 156));

// The App Store refuses an icon with an alpha channel.
void sharp(Buffer.from(svg(1024, 156)))
  .flatten({ background: brand })
  .toFile(`${catalogue}/AppIcon.appiconset/AppIcon.png`);
