import { MAX_PHOTOS } from '../constants/limits';
import { formatCount } from './formatCount';

const DEFAULT_MESSAGE = 'Something went wrong on our side. Please try again.';

const MESSAGE_BY_CODE = {
    network_error: 'Can’t reach Starnest. Check your connection and try again.',
    service_unavailable: 'Starnest is having a short break. Please try again in a moment.',
    not_authenticated: 'You’ve been signed out. Please sign in again.',
    invalid_credentials: 'That email and password don’t match.',
    subscription_inactive: 'Your subscription isn’t active. Renew it to carry on.',
    permission_denied: 'Only the household’s owner can do that.',
    not_found: 'That’s no longer there. Someone may have just removed it.',
    validation_failed: 'Some details need another look.',
    payload_too_large: 'That’s too large to send.',
    conflict: 'That was just changed somewhere else. Please try again.',
    limit_exceeded: 'There’s no room for another one. Remove one first.',

    email_taken: 'That email already has an account. Sign in instead.',
    invalid_sign_in_code: 'That link or code is wrong or has expired. Ask for a new one.',
    invalid_invitation: 'That invitation has expired or was already used. Ask for a new one.',
    household_required: 'Create or join a household first.',
    household_exists: 'You already belong to a household.',
    already_in_household: 'You’re already part of this household.',
    household_deletion_unconfirmed: 'Joining would delete your own household. Check the details and try again.',
    invalid_pairing_code: 'That code doesn’t match a TV. Check the code on the screen and try again.',

    duplicate_completion: 'That task is already ticked.',
    stale_edit: 'Another parent changed this while you were editing.',
    insufficient_stars: 'There aren’t enough stars for that.',
    stars_already_spent: 'Those stars are already spent, so the task stays done.',
    undo_window_expired: 'It’s too late to untick that task.',
    completion_out_of_range: 'Tasks can only be ticked for today and the last 30 days.',

    invalid_purchase: 'The store couldn’t confirm that purchase.',
    purchase_pending: 'The store is still waiting for that payment. Starnest unlocks as soon as it goes through.',
    purchase_in_use: 'That subscription belongs to another household.',
    store_unavailable: 'The store isn’t answering. Please try again in a moment.',

    unsupported_image: 'Only JPEG, PNG and HEIC photos can be added.',
    damaged_image: 'This photo is damaged and can’t be opened.',
    image_too_large: 'This photo is too large to add.',
    photo_limit_reached: `You have ${MAX_PHOTOS} photos, the most there’s room for. Delete some to add more.`,

    feed_not_calendar: 'That link opens a web page, not a calendar. Look for a “Subscribe” or “iCal” link.',
    feed_private_address: 'That link is on a private network. Use the calendar’s public link.',
    feed_unreachable: 'That calendar link isn’t answering. Check it and try again.',
    feed_too_large: 'That calendar is over 10 MB, which is too large to add.',
    feed_too_complex: 'That calendar has too many events or repeats to add.',
    duplicate_calendar: 'That calendar is already added.',
    google_unavailable: 'Google isn’t answering. Please try again in a moment.',
    google_grant_refused: 'Google needs you to sign in again.',
    google_calendar_missing: 'That calendar was deleted or is no longer shared with you.',
    google_consent_invalid: 'The Google sign-in didn’t finish. Please connect again.',
    google_scope_missing: 'Starnest needs both calendar boxes ticked on Google’s page. Please connect again.',
};

const THROTTLE_CODES = new Set(['rate_limited', 'locked_out']);

/** Returns the sentence that users see for `error`. The server's `detail` is technical and is never shown. */
export function getErrorMessage(error) {
    if (THROTTLE_CODES.has(error?.code)) {
        const minuteCount = Math.max(1, Math.ceil((error.retryAfterSeconds ?? 0) / 60));
        return `Too many tries. Please try again in ${formatCount(minuteCount, 'minute')}.`;
    }
    return MESSAGE_BY_CODE[error?.code] ?? DEFAULT_MESSAGE;
}
