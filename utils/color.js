import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { COLORS } from '../constants/theme';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const LIGHTNESS_STEP = 0.02;
const TINT_OPACITY = 0.16;

const paletteByColor = new Map();

export function applyOpacity(color, opacity) {
    return colord(color).alpha(opacity).toRgbString();
}

/** Returns the opaque color that results from drawing `foreground`, with its alpha, over `background`. */
export function compositeColors(foreground, background) {
    const top = colord(foreground).toRgb();
    const bottom = colord(background).toRgb();
    const blendChannel = (channel) => top[channel] * top.a + bottom[channel] * (1 - top.a);
    return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

export function getContrastRatio(foreground, background) {
    return colord(foreground).contrast(background);
}

function createPalette(color) {
    const tint = compositeColors(applyOpacity(color, TINT_OPACITY), COLORS.surface);
    // surfaceRaised is the lightest of the dark surfaces.
    const backgrounds = [tint, COLORS.surfaceRaised];
    let accent = colord(color);
    while (backgrounds.some((background) => getContrastRatio(accent.toHex(), background) < MIN_TEXT_CONTRAST)) {
        accent = accent.lighten(LIGHTNESS_STEP);
    }
    return { accent: accent.toHex(), tint, ink: COLORS.background };
}

/**
 * Derives readable colors from any member or calendar color. The result is cached, so its identity is stable.
 *
 * @returns {{accent: string, tint: string, ink: string}} `accent` is `color`, lightened until it reaches 4.5:1 on
 * `tint` and on every dark surface. `tint` is an opaque dark surface of the same hue. `ink` is for text on `accent`.
 */
export function getColorPalette(color) {
    if (!paletteByColor.has(color)) {
        paletteByColor.set(color, createPalette(color));
    }
    return paletteByColor.get(color);
}
