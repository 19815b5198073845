/**
 * Draws the app's icon, Android's adaptive icon and the splash image in assets/images/.
 *
 * Source: the app's own emblem, theme/emblem.ts. Licence: the project's.
 * Command: npx tsx scripts/icons.ts
 * Units: 1024 × 1024 pixels.
 */
import { chromium } from '@playwright/test';
import { EMBLEM, NIGHT } from '@/theme';
import { chromiumOptions } from './web-build';

/** `scale` is the emblem's share of the image. Android's mask may cut all but the middle two thirds. */
const IMAGES = [
    { name: 'icon', scale: 0.8, ground: true },
    { name: 'adaptive-icon', scale: 0.58, ground: false },
    { name: 'splash', scale: 0.98, ground: false },
];

const picture = ({ scale, ground }: (typeof IMAGES)[number]): string => `
    <body style="margin:0"><svg viewBox="${EMBLEM.viewBox}" style="display:block">
        <radialGradient id="night"><stop stop-color="${NIGHT.glow}"/><stop offset="1" stop-color="${NIGHT.page}"/></radialGradient>
        <linearGradient id="gold" x2="1" y2="1"><stop offset=".35" stop-color="${NIGHT.goldFill[0]}"/><stop offset="1" stop-color="${NIGHT.goldFill[1]}"/></linearGradient>
        ${ground ? '<rect x="-70" y="-70" width="140" height="140" fill="url(#night)"/>' : ''}
        <g transform="scale(${scale})" fill="none">
            <path d="${EMBLEM.ticks}" stroke="${NIGHT.lavender}" stroke-width="1"/>
            <circle r="${EMBLEM.ringRadius}" stroke="${NIGHT.lavender}" stroke-width="1.6"/>
            <path d="${EMBLEM.star}" fill="url(#gold)"/>
        </g>
    </svg></body>`;

async function draw(): Promise<void> {
    const browser = await chromium.launch(chromiumOptions());
    const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
    for (const image of IMAGES) {
        await page.setContent(picture(image));
        await page.screenshot({ path: `assets/images/${image.name}.png`, omitBackground: !image.ground });
    }
    await browser.close();
}

void draw();
