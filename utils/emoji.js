import { EMOJI_CATEGORIES } from '../constants/emoji';

const ENTRIES = EMOJI_CATEGORIES.flatMap((category) => category.entries);

// Keyboards differ in whether they append U+FE0F, the emoji presentation selector.
const removeVariationSelector = (character) => character.replaceAll('\uFE0F', '');

const entryByCharacter = new Map(ENTRIES.map((entry) => [removeVariationSelector(entry.character), entry]));
const entryByKeyword = new Map(ENTRIES.flatMap((entry) => entry.keywords.map((keyword) => [keyword, entry])));

/** Returns the catalogue entry of `character`, or undefined if the catalogue has no image for it. */
export function findEmoji(character) {
    return entryByCharacter.get(removeVariationSelector(character));
}

export function getEmojiLabel(character) {
    return findEmoji(character)?.keywords[0] ?? character;
}

export function searchEmoji(query) {
    const term = query.trim().toLowerCase();
    const exactEntry = findEmoji(term);
    return ENTRIES.filter((entry) => entry === exactEntry || entry.keywords.some((keyword) => keyword.includes(term)));
}

/** Returns the emoji for the first word or word pair of `title` that is a keyword, or undefined. */
export function suggestEmoji(title) {
    const words = title.toLowerCase().match(/[a-z]+/g) ?? [];
    return words
        .flatMap((word, index) => [words.slice(index, index + 2).join(' '), word, word.replace(/s$/, '')])
        .map((candidate) => entryByKeyword.get(candidate))
        .find(Boolean)?.character;
}
