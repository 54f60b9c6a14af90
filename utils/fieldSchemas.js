import { number, string } from 'yup';

import { MAX_NOTE_LENGTH, MAX_STAR_AMOUNT, MAX_TITLE_LENGTH } from '../constants/limits';

const STAR_AMOUNT_MESSAGE = `Enter a whole number from 1 to ${MAX_STAR_AMOUNT}.`;

/** A yup schema for trimmed text of at most `maxLength` code points, which is how the server counts. */
export function createTextSchema(maxLength) {
    return string()
        .trim()
        .test('maxLength', `Use ${maxLength} characters or fewer.`, (text = '') => [...text].length <= maxLength);
}

export function createTitleSchema(requiredMessage) {
    return createTextSchema(MAX_TITLE_LENGTH).required(requiredMessage);
}

/** The name of a household, a TV or a calendar. */
export const nameSchema = createTitleSchema('Enter a name.');

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const starAmountSchema = number()
    .typeError(STAR_AMOUNT_MESSAGE)
    .integer(STAR_AMOUNT_MESSAGE)
    .min(1, STAR_AMOUNT_MESSAGE)
    .max(MAX_STAR_AMOUNT, STAR_AMOUNT_MESSAGE);
