import { getErrorMessage } from '../../utils/errorMessages';
import { formatElapsedTime } from '../../utils/formatTime';

// The general messages for these codes are about a link that is being added.
const SYNC_MESSAGE_BY_CODE = {
    feed_unreachable: 'The link isn’t answering. Starnest keeps trying.',
    feed_not_calendar: 'The link no longer opens a calendar.',
    feed_too_large: 'The calendar has grown past 10 MB.',
    feed_too_complex: 'The calendar has too many events or repeats.',
    google_unavailable: 'Google isn’t answering. Starnest keeps trying.',
};

/** Returns "Synced 3 min ago" for the latest sync among `links`, or null when none has synced. */
export function formatLastSync(links, nowMs) {
    const syncTimesMs = links.filter((link) => link.last_sync_at).map((link) => Date.parse(link.last_sync_at));
    return syncTimesMs.length > 0 ? `Synced ${formatElapsedTime(nowMs - Math.max(...syncTimesMs))}` : null;
}

export function formatLinkStatus(link, nowMs) {
    if (!link.enabled) return 'Not shown';
    if (link.status === 'ok') return formatLastSync([link], nowMs) ?? 'Syncing…';
    return SYNC_MESSAGE_BY_CODE[link.error_code] ?? getErrorMessage({ code: link.error_code });
}

/** Returns "“Work” has" or "2 calendars have". */
export function formatLinksSubject(links) {
    return links.length === 1 ? `“${links[0].name}” has` : `${links.length} calendars have`;
}
