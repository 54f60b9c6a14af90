import { number } from 'yup';

import { MAX_NOTE_LENGTH, MAX_STAR_AMOUNT, MAX_TITLE_LENGTH } from '../constants/limits';
import { createTextSchema } from './textSchemas';

const STAR_AMOUNT_MESSAGE = `Enter a whole number from 1 to ${MAX_STAR_AMOUNT}.`;

export function createTitleSchema(requiredMessage) {
    return createTextSchema(MAX_TITLE_LENGTH).required(requiredMessage);
}

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const starAmountSchema = number()
    .typeError(STAR_AMOUNT_MESSAGE)
    .integer(STAR_AMOUNT_MESSAGE)
    .min(1, STAR_AMOUNT_MESSAGE)
    .max(MAX_STAR_AMOUNT, STAR_AMOUNT_MESSAGE);
