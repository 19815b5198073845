/** Finds and touches things on the dial in front. Angles run anticlockwise from the top. */
import { xyAt } from '@/components/dial/geometry';

const dial = (page) => page.getByRole('img', { name: /dial\./ });

async function centreOf(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return [x + width / 2, y + height / 2];
}

const glyphCentre = (page, key) => centreOf(page.getByTestId(`natal:${key}`));

export async function tapGlyph(page, key) {
    await page.touchscreen.tap(...(await glyphCentre(page, key)));
}

export async function angleOfGlyph(page, key) {
    const [x, y] = await glyphCentre(page, key);
    const [centreX, centreY] = await centreOf(dial(page));
    return (Math.atan2(centreX - x, centreY - y) * 180) / Math.PI;
}

/** A real finger, through places given as [share of the dial's width from its centre, angle]. */
export async function swipeOnDial(page, places) {
    const { x, y, width } = await dial(page).boundingBox();
    const session = await page.context().newCDPSession(page);
    for (const [step, [share, angleDeg]] of places.entries()) {
        const finger = xyAt(share * width, angleDeg);
        await session.send('Input.dispatchTouchEvent', {
            type: step === 0 ? 'touchStart' : 'touchMove',
            touchPoints: [{ x: x + width / 2 + finger.x, y: y + width / 2 + finger.y }],
        });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export const dialTop = async (page) => (await dial(page).boundingBox()).y;

/** Drags from the top of the rim. `beforeRelease` runs while the button is still down. */
export async function dragPointer(page, toDeg, beforeRelease = async () => {}) {
    const { x, y, width } = await dial(page).boundingBox();
    for (let angleDeg = 0; angleDeg <= toDeg; angleDeg += 5) {
        const angle = (angleDeg * Math.PI) / 180;
        await page.mouse.move(x + width * (0.5 - 0.45 * Math.sin(angle)), y + width * (0.5 - 0.45 * Math.cos(angle)));
        if (angleDeg === 0) await page.mouse.down();
    }
    await beforeRelease();
    await page.mouse.up();
}
