import { COLOR_PRESETS, COLORS, GRADIENTS } from '../constants/theme';
import { compositeColors, getColorPalette, getContrastRatio } from './color';

const CARD = compositeColors(COLORS.glass, COLORS.background);
const CARD_ON_SHEET = compositeColors(COLORS.glass, COLORS.surface);
const SURFACES = [COLORS.background, COLORS.surface, COLORS.surfaceRaised, CARD, CARD_ON_SHEET];

const CHANNEL_VALUES = ['00', '11', '33', '55', '77', '99', 'BB', 'DD', 'FF'];
const COLOR_GRID = CHANNEL_VALUES.flatMap((red) =>
    CHANNEL_VALUES.flatMap((green) => CHANNEL_VALUES.map((blue) => `#${red}${green}${blue}`)),
);

function getLowestContrast(foreground, backgrounds) {
    return Math.min(...backgrounds.map((background) => getContrastRatio(foreground, background)));
}

describe('theme tokens', () => {
    test.each(['text', 'textSecondary', 'accentText', 'star', 'success', 'warning', 'error'])(
        '%s reaches 4.5:1 on every dark surface',
        (token) => {
            expect(getLowestContrast(COLORS[token], SURFACES)).toBeGreaterThanOrEqual(4.5);
        },
    );

    test('a button label reaches 4.5:1 on both ends of the accent gradient', () => {
        expect(getLowestContrast(COLORS.white, GRADIENTS.accent)).toBeGreaterThanOrEqual(4.5);
    });

    test('dark text reaches 4.5:1 on the light surface', () => {
        expect(getContrastRatio(COLORS.textOnLight, COLORS.lightSurface)).toBeGreaterThanOrEqual(4.5);
    });

    test('the outline of an unselected control reaches 3:1 on every dark surface', () => {
        expect(getLowestContrast(COLORS.outline, SURFACES)).toBeGreaterThanOrEqual(3);
    });
});

describe('the palette of any color', () => {
    test.each([
        ['the accent on the tint and on every surface', ({ accent, tint }) => [accent, [tint, ...SURFACES]]],
        ['the ink on the accent', ({ ink, accent }) => [ink, [accent]]],
        ['text on the tint', ({ tint }) => [COLORS.text, [tint]]],
        ['secondary text on the tint', ({ tint }) => [COLORS.textSecondary, [tint]]],
    ])('keeps 4.5:1 for %s', (_name, selectColors) => {
        const failingColors = COLOR_GRID.filter(
            (color) => getLowestContrast(...selectColors(getColorPalette(color))) < 4.5,
        );

        expect(failingColors).toEqual([]);
    });

    test.each(COLOR_PRESETS)('leaves the $name preset unchanged', ({ color }) => {
        expect(getColorPalette(color).accent.toUpperCase()).toBe(color);
    });
});
