// The Calendar tab is one virtualized list. An item is a heading, an entry, or the placeholder of an empty day.
import { createEntry, formatLiveTime, formatMemberNames, joinLabels } from '../../utils/agenda';
import { formatDate, formatRelativeDate } from '../../utils/formatTime';

export function formatCalendarNames(event, links) {
    const eventLinks = links.filter(({ id }) => event.calendar_link_ids.includes(id));
    return eventLinks.map(({ name }) => name).join(', ');
}

function buildSection(title, entries, formatDetail) {
    return [
        { key: title, type: 'heading', title },
        ...entries.map((entry, index) => ({
            key: entry.key,
            type: 'entry',
            entry,
            detail: formatDetail(entry),
            isFirst: index === 0,
            isLast: index === entries.length - 1,
        })),
    ];
}

/** Returns the items of `days`. An empty day is left out unless it is the first. */
export function buildDayItems(days, today, links) {
    const formatDetail = (entry) =>
        joinLabels(formatLiveTime(entry), formatMemberNames(entry) || formatCalendarNames(entry.event, links));

    return days.flatMap(({ date, entries }, dayIndex) => {
        const section = buildSection(formatRelativeDate(date, today), entries, formatDetail);
        if (entries.length > 0) return section;
        return dayIndex === 0 ? [...section, { key: date, type: 'placeholder' }] : [];
    });
}

/** Returns the items of the local `events` that start after the agenda's last day. */
export function buildLaterItems(events, snapshot, time) {
    if (events.length === 0) return [];
    const entries = events.map((event) => createEntry(event, snapshot, time));
    return buildSection('Later', entries, (entry) =>
        joinLabels(formatDate(entry.date, 'EEE d MMM yyyy'), entry.shortTimeLabel, formatMemberNames(entry)),
    );
}
