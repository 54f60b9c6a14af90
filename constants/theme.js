import { Platform } from 'react-native';

export const COLORS = {
    background: '#09091A',
    surface: '#13132A',
    surfaceRaised: '#23233D',
    glass: 'rgba(255, 255, 255, 0.05)',
    glassStrong: 'rgba(255, 255, 255, 0.12)',
    border: 'rgba(255, 255, 255, 0.08)',
    // Outline of an unselected control, at 3:1 against a card.
    outline: '#6C7191',
    scrim: 'rgba(3, 3, 12, 0.7)',
    accent: '#8947CA',
    accentText: '#C9A8F0',
    accentTint: 'rgba(137, 71, 202, 0.2)',
    glow: '#7B2FBE',
    teal: '#44C8CA',
    text: '#EDEDF5',
    textSecondary: '#9FA6C6',
    // The focused TV item and the QR code are dark on light.
    lightSurface: '#F4F0FF',
    textOnLight: '#13132A',
    star: '#FFD54F',
    success: '#26D07C',
    warning: '#FFB74D',
    error: '#FF6B6B',
    white: '#FFFFFF',
    black: '#000000',
    transparent: 'transparent',
};

export const GRADIENTS = {
    accent: ['#602FBE', '#8947CA'],
    brand: ['#7B2FBE', '#3981B9', '#44C8CA'],
};

export const COLOR_PRESETS = [
    { name: 'Coral', color: '#FF8A65' },
    { name: 'Teal', color: '#44C8CA' },
    { name: 'Lilac', color: '#C9A8F0' },
    { name: 'Blue', color: '#64B5F6' },
    { name: 'Green', color: '#81C784' },
    { name: 'Pink', color: '#F48FB1' },
    { name: 'Yellow', color: '#FFD54F' },
];
export const PRESET_COLORS = COLOR_PRESETS.map((preset) => preset.color);

// Outfit has Latin glyphs only. Phones and TVs fall back to their sans-serif font, and browsers need it named.
const FONT_FALLBACK = Platform.OS === 'web' ? ', sans-serif' : '';

export const FONTS = {
    regular: `Outfit_400Regular${FONT_FALLBACK}`,
    medium: `Outfit_500Medium${FONT_FALLBACK}`,
    semibold: `Outfit_600SemiBold${FONT_FALLBACK}`,
    bold: `Outfit_700Bold${FONT_FALLBACK}`,
};

export const TYPOGRAPHY = {
    title: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
    headline: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
    cardTitle: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 23 },
    bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
    detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
    caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
    section: {
        fontFamily: FONTS.semibold,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1.2,
        textTransform: 'uppercase',
    },
};

export const MAX_FONT_SCALE = 2;
// Titles start large, and at twice their size one word no longer fits on a line.
export const MAX_TITLE_FONT_SCALE = 1.4;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, screen: 20 };

export const RADII = { tile: 10, input: 16, card: 20, sheet: 28, capsule: 999 };

export const SIZES = { touchTarget: 44, button: 54, input: 54, row: 52, tabBar: 66 };

export const MOTION = { fadeMs: 180, sheetMs: 280 };
