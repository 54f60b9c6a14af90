/** Returns "1 star" or "2 stars". Hermes has no Intl.PluralRules. */
export function formatCount(count, singular, plural = `${singular}s`) {
    return `${count} ${count === 1 ? singular : plural}`;
}
