import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

import { getErrorMessage } from './errorMessages';

// These come from a fault in the app or the server, so the general sentence is the right one.
const FAULT_CODES = ['internal_error', 'malformed_body', 'method_not_allowed'];

test('every error code of the API that a user can cause has its own sentence', () => {
    const { schemas } = parse(readFileSync('server/openapi.yaml', 'utf8')).components;
    const generalSentence = getErrorMessage(new Error('Unexpected failure.'));
    const codesWithoutSentence = schemas.Error.properties.code.enum.filter(
        (code) => getErrorMessage({ code }) === generalSentence,
    );
    expect(codesWithoutSentence).toEqual(FAULT_CODES);
});

test('a lockout names the wait, rounded up to minutes', () => {
    expect(getErrorMessage({ code: 'locked_out', retryAfterSeconds: 541 })).toContain('10 minutes');
});
