import { router } from 'expo-router';

import Banner from '../../components/phone/Banner';
import { DAY_MS } from '../../constants/time';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { useSnapshot } from '../../hooks/useSnapshot';
import { formatDate } from '../../utils/formatTime';
import { countDaysBetween, toLocalTime } from '../../utils/localTime';

const TRIAL_NOTICE_MS = 3 * DAY_MS;

function getNotice({ subscription, utc_offsets }, { nowMs, date }) {
    if (!['grace', 'trial'].includes(subscription.state)) return null;
    const endDate = toLocalTime(subscription.expires_at, utc_offsets).date;
    if (subscription.state === 'grace') {
        const message = `A payment didn’t go through. Starnest keeps working until ${formatDate(endDate, 'd MMMM')}.`;
        return { tone: 'warning', message };
    }
    if (Date.parse(subscription.expires_at) - nowMs > TRIAL_NOTICE_MS) return null;
    const dayCount = Math.max(0, countDaysBetween(date, endDate));
    return {
        tone: 'info',
        message: `Your free trial ends ${['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`}.`,
    };
}

export default function SubscriptionBanner() {
    const snapshot = useSnapshot();
    const notice = useHouseholdTime((time) => snapshot && getNotice(snapshot, time));
    if (!notice) return null;
    return <Banner {...notice} actionLabel="Details" onAction={() => router.push('/subscription')} />;
}
