import { string } from 'yup';

import { MAX_TITLE_LENGTH } from '../constants/limits';

/** A yup schema for trimmed text of at most `maxLength` code points, which is how the server counts. */
export function createTextSchema(maxLength) {
    return string()
        .trim()
        .test('maxLength', `Use ${maxLength} characters or fewer.`, (text = '') => [...text].length <= maxLength);
}

/** The name of a household or a TV. */
export const nameSchema = createTextSchema(MAX_TITLE_LENGTH).required('Enter a name.');
