/** Finds and touches things on the dial in front. Angles run anticlockwise from the top. */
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
