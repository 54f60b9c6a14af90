import { EMOJI_CATEGORIES } from '../constants/emoji';
import { findEmoji, searchEmoji, suggestEmoji } from './emoji';

test.each([
    ['Brush teeth', '🪥'],
    ['Brush hair', '🪮'],
    ['WASH HANDS!', '🧼'],
    ['Read before bed', '📖'],
    ['Feed the dogs', '🐶'],
    ['Ice cream', '🍦'],
])('"%s" suggests %s', (title, expectedEmoji) => {
    expect(suggestEmoji(title)).toBe(expectedEmoji);
});

test.each(['', 'Scatter', '歯みがき'])('"%s" has no whole keyword and suggests nothing', (title) => {
    expect(suggestEmoji(title)).toBeUndefined();
});

test('search matches part of a keyword in any case', () => {
    expect(searchEmoji(' TOOTH').map((entry) => entry.character)).toEqual(['🪥', '🦷']);
});

test('an emoji is found with and without its variation selector', () => {
    expect([findEmoji('\u2600'), findEmoji('\u2600\uFE0F')].map((entry) => entry.keywords[0])).toEqual(['sun', 'sun']);
});

test('each keyword belongs to one emoji', () => {
    const keywords = EMOJI_CATEGORIES.flatMap(({ entries }) => entries.flatMap((entry) => entry.keywords));

    expect(keywords.filter((keyword, index) => keywords.indexOf(keyword) !== index)).toEqual([]);
});
