import careRows from './care';
import foodRows from './food';
import homeRows from './home';
import peopleRows from './people';
import schoolRows from './school';
import symbolsRows from './symbols';
import treatsRows from './treats';

/** Each row is `[character, image, comma-separated keywords]`. The first keyword is the accessibility label. */
function createCategory(key, title, rows) {
    const entries = rows.map(([character, image, keywords]) => ({ character, image, keywords: keywords.split(', ') }));
    return { key, title, entries };
}

export const EMOJI_CATEGORIES = [
    createCategory('people', 'Characters', peopleRows),
    createCategory('care', 'Getting ready', careRows),
    createCategory('food', 'Food', foodRows),
    createCategory('home', 'Home and pets', homeRows),
    createCategory('school', 'School and hobbies', schoolRows),
    createCategory('treats', 'Treats', treatsRows),
    createCategory('symbols', 'Symbols and weather', symbolsRows),
];

export const DEFAULT_TASK_EMOJI = '✅';
export const DEFAULT_REWARD_EMOJI = '🎁';
