/** Converts a typed or pasted code to upper case and removes separators such as spaces and hyphens. */
export function normalizeCode(text) {
    return text.toUpperCase().replace(/[^A-Z0-9]/g, '');
}
