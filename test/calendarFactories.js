import { randomUUID } from 'node:crypto';

import { NOW } from './factories';

/** An occurrence in the snapshot. `start` and `end` are both dates, or both wall-clock times like '2027-01-12T08:15'. */
export function buildEvent(title, start, end, overrides) {
    const isAllDay = !start.includes('T');
    return {
        id: randomUUID(),
        source: 'local',
        title,
        member_id: null,
        calendar_link_ids: [],
        occurrence_date: null,
        all_day: isAllDay,
        start: isAllDay ? null : `${start}:00+00:00`,
        end: isAllDay ? null : `${end}:00+00:00`,
        start_date: isAllDay ? start : null,
        end_date: isAllDay ? end : null,
        ...overrides,
    };
}

export function buildCalendarLink(overrides) {
    return {
        id: randomUUID(),
        source: 'feed',
        google_account_id: null,
        name: 'School',
        color: '#FFD54F',
        member_id: null,
        enabled: true,
        hides_private_titles: true,
        status: 'ok',
        error_code: '',
        last_sync_at: NOW,
        ...overrides,
    };
}
