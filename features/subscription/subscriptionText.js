import { COLORS } from '../../constants/theme';
import { formatCount } from '../../utils/formatCount';
import { formatDate } from '../../utils/formatTime';
import { toLocalTime } from '../../utils/localTime';

export const STORE_NAMES = { apple: 'App Store', google: 'Google Play' };

export const STATE_APPEARANCES = {
    none: { title: 'No subscription', emoji: '🔒', tintColor: COLORS.accentText },
    trial: { title: 'Free trial', emoji: '🎁', tintColor: COLORS.accentText },
    active: { title: 'Family plan', emoji: '⭐', tintColor: COLORS.accentText },
    grace: { title: 'Payment problem', emoji: '⏳', tintColor: COLORS.warning },
    expired: { title: 'Subscription ended', emoji: '🔒', tintColor: COLORS.warning },
};

/** Returns a sentence about what happens next, such as "Renews on 12 February 2027". */
export function describeRenewal({ state, expires_at, period_ends_at, will_renew }, utcOffsets) {
    if (state === 'none') return 'Subscribe to turn on your dashboard';
    const instant = state === 'expired' ? expires_at : (period_ends_at ?? expires_at);
    const date = formatDate(toLocalTime(instant, utcOffsets).date, 'd MMMM yyyy');
    if (state === 'expired') return `Ended on ${date}`;
    if (state === 'grace') return `Keeps working until ${date}`;
    if (!will_renew) return `Runs until ${date}`;
    return state === 'trial' ? `First payment on ${date}` : `Renews on ${date}`;
}

/** Returns "$4.99 per month" or "$12.99 every 3 months". */
export function formatPrice({ displayPrice, billingPeriod: { unit, value } }) {
    return value === 1 ? `${displayPrice} per ${unit}` : `${displayPrice} every ${formatCount(value, unit)}`;
}
