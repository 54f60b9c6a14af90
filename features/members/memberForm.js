import { object, string } from 'yup';

import { EMOJI_CATEGORIES } from '../../constants/emoji';
import { MAX_MEMBER_NAME_LENGTH } from '../../constants/limits';
import { PRESET_COLORS } from '../../constants/theme';
import { createTextSchema } from '../../utils/fieldSchemas';
import { findUnusedValue } from '../../utils/findUnusedValue';

const SUGGESTED_AVATAR_COUNT = 12;

export const ROLE_OPTIONS = [
    { value: 'child', label: 'Child' },
    { value: 'parent', label: 'Parent' },
];

export const SUGGESTED_AVATARS = EMOJI_CATEGORIES.find((category) => category.key === 'people')
    .entries.slice(0, SUGGESTED_AVATAR_COUNT)
    .map((entry) => entry.character);

export const memberSchema = object({
    name: createTextSchema(MAX_MEMBER_NAME_LENGTH).required('Enter a name.'),
    color: string().required(),
    avatar: string().required(),
    role: string().required(),
});

/** Returns the values of a new member, with a color and an avatar that none of `members` has. */
export function getNewMemberValues(members, role) {
    return {
        name: '',
        color: findUnusedValue(
            PRESET_COLORS,
            members.map((member) => member.color.toUpperCase()),
        ),
        avatar: findUnusedValue(
            SUGGESTED_AVATARS,
            members.map((member) => member.avatar),
        ),
        role: role === 'parent' ? 'parent' : 'child',
    };
}
