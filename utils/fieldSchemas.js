import { number, string } from 'yup';

import { MAX_NOTE_LENGTH, MAX_STAR_AMOUNT, MAX_TITLE_LENGTH } from '../constants/limits';

const STAR_AMOUNT_MESSAGE = `Enter a whole number from 1 to ${MAX_STAR_AMOUNT}.`;

export function createTitleSchema(requiredMessage) {
    return string()
        .trim()
        .required(requiredMessage)
        .max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer.`);
}

export const noteSchema = string().trim().max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer.`);

export const starAmountSchema = number()
    .typeError(STAR_AMOUNT_MESSAGE)
    .integer(STAR_AMOUNT_MESSAGE)
    .min(1, STAR_AMOUNT_MESSAGE)
    .max(MAX_STAR_AMOUNT, STAR_AMOUNT_MESSAGE);
