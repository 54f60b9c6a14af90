// A browser has no system text size, so these helpers apply one to the phone preview as React Native does on a phone.

const FONT_SCALE = 2;

/** Makes useWindowDimensions() report FONT_SCALE, which react-native-web fixes at 1. Call before the first navigation. */
function overrideFontScale(page) {
    return page.route('**/_expo/static/js/**', async (route) => {
        const response = await route.fetch();
        const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${FONT_SCALE},`);
        await route.fulfill({ response, body });
    });
}

/** Runs in the page. Scales each text element as it mounts, up to the limit that its React props set. */
function scaleTextElements(fontScale) {
    const scaledElements = new WeakSet();

    function getElementScale(element) {
        const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
        for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
            const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
            if (allowFontScaling === false) return 1;
            if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
        }
        return fontScale;
    }

    function scaleElement(element) {
        const scale = getElementScale(element);
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
        scaledElements.add(element);
    }

    new MutationObserver(() => {
        const elements = [...document.querySelectorAll('[dir="auto"], [dir="auto"] > span')];
        elements.filter((element) => !scaledElements.has(element)).forEach(scaleElement);
    }).observe(document, { childList: true, subtree: true });
}

/** A `prepare` function for openPhone() that shows all text at 200%. */
async function enableLargeText(page) {
    await overrideFontScale(page);
    await page.addInitScript(scaleTextElements, FONT_SCALE);
}

module.exports = { enableLargeText };
