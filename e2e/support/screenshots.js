const path = require('node:path');

const { ROOT_DIRECTORY } = require('../../scripts/environment');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const LAYOUT_DELAY_MS = 400;
const PHONE_VIEWPORTS = [
    { width: 360, height: 740 },
    { width: 430, height: 932 },
];
const TV_VIEWPORTS = [
    { width: 960, height: 540 },
    { width: 1920, height: 1080 },
];

async function captureViewports(page, fileName, viewports) {
    for (const viewport of viewports) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}-${viewport.width}.png`) });
    }
}

/** Writes screenshots/phone/<name>-<width>.png for each of `viewports`. */
function capturePhone(page, name, viewports = PHONE_VIEWPORTS) {
    return captureViewports(page, `phone/${name}`, viewports);
}

/** Writes screenshots/tv/<name>-960.png and -1920.png. */
function captureTv(page, name) {
    return captureViewports(page, `tv/${name}`, TV_VIEWPORTS);
}

module.exports = { capturePhone, captureTv };
