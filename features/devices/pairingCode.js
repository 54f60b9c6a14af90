import { PAIRING_CODE_LENGTH } from '../../constants/limits';
import { normalizeCode } from '../../utils/normalizeCode';

const PAIRING_LINK_PATTERN = new RegExp(`^starnest://pair-tv\\?code=([A-Z0-9]{${PAIRING_CODE_LENGTH}})$`, 'i');

/** Returns the code in the link that a TV's QR code holds, or undefined for any other text. */
export function parsePairingLink(text) {
    return PAIRING_LINK_PATTERN.exec(text)?.[1].toUpperCase();
}

/** Returns the `code` route parameter as the value of the code field. A repeated parameter is an array. */
export function parseCodeParameter(code) {
    return typeof code === 'string' ? normalizeCode(code).slice(0, PAIRING_CODE_LENGTH) : '';
}
