import { buildCalendarLink, buildEvent } from '../test/calendarFactories';
import { buildHousehold, buildMember, buildSnapshot, NOW } from '../test/factories';
import { formatLiveTime, getAgendaDays, getNextEntry, getUpcomingEntries } from './agenda';
import { toLocalTime } from './localTime';

function getTime(now, snapshot) {
    return { nowMs: Date.parse(now), ...toLocalTime(now, snapshot.utc_offsets) };
}

function listEntries(events, { now = NOW, ...overrides } = {}) {
    const snapshot = buildSnapshot({ events, ...overrides });
    return getAgendaDays(snapshot, getTime(now, snapshot)).flatMap(({ entries }) => entries);
}

function listLabels(events, options) {
    return listEntries(events, options).map((entry) => `${entry.date} ${formatLiveTime(entry)}`);
}

const buildOffsets = (hours) => [{ starts_at: '2026-01-01T00:00:00Z', offset_minutes: hours * 60 }];
const schoolRun = buildEvent('School run', '2027-01-12T08:00', '2027-01-12T09:00');
const assembly = buildEvent('Assembly', '2027-01-12T09:00', '2027-01-12T09:30');

describe('all-day events', () => {
    test.each([-7, 12])('one day stays on its date at UTC offset %i', (hours) => {
        const events = [buildEvent('Holiday', '2027-09-06', '2027-09-07')];

        const labels = listLabels(events, { now: '2027-09-01T12:00:00Z', utc_offsets: buildOffsets(hours) });

        expect(labels).toEqual(['2027-09-06 All day']);
    });

    test('tomorrow’s event is absent from today', () => {
        const events = [buildEvent('Birthday', '2027-08-27', '2027-08-28')];

        const labels = listLabels(events, { now: '2027-08-26T11:00:00Z', utc_offsets: buildOffsets(1) });

        expect(labels).toEqual(['2027-08-27 All day']);
    });

    test('a holiday in progress counts its days and stops before its exclusive end', () => {
        const events = [buildEvent('Ski trip', '2027-01-12', '2027-01-18')];

        expect(listLabels(events, { now: '2027-01-14T12:00:00Z' })).toEqual([
            '2027-01-14 Day 3 of 6',
            '2027-01-15 Day 4 of 6',
            '2027-01-16 Day 5 of 6',
            '2027-01-17 Day 6 of 6',
        ]);
    });

    test('come before timed events', () => {
        const entries = listEntries([assembly, schoolRun, buildEvent('Bins', '2027-01-12', '2027-01-13')]);

        expect(entries.map(({ event }) => event.title)).toEqual(['Bins', 'School run', 'Assembly']);
    });
});

describe('timed events', () => {
    test('a trip reads "from", "All day" and "until"', () => {
        expect(listLabels([buildEvent('Trip', '2027-01-15T12:00', '2027-01-18T08:00')])).toEqual([
            '2027-01-15 from 12:00',
            '2027-01-16 All day',
            '2027-01-17 All day',
            '2027-01-18 until 8:00',
        ]);
    });

    test('an event that ends at midnight is not on the next day', () => {
        const events = [buildEvent('Party', '2027-01-15T20:00', '2027-01-16T00:00')];

        expect(listLabels(events)).toEqual(['2027-01-15 20:00 – 0:00']);
    });

    test('an evening west of UTC stays on its local date', () => {
        const events = [{ ...schoolRun, start: '2027-02-06T20:00:00-08:00', end: '2027-02-06T20:00:00-08:00' }];

        const labels = listLabels(events, { now: '2027-02-01T12:00:00Z', utc_offsets: buildOffsets(-8) });

        expect(labels).toEqual(['2027-02-06 20:00']);
    });

    test.each([
        [24, '17:00', '17:00 – 17:45'],
        [12, '17:00', '5:00 – 5:45 pm'],
        [12, '11:00', '11:00 am – 5:45 pm'],
    ])('follow the %i-hour setting from %s', (clockFormat, startTime, expectedLabel) => {
        const events = [buildEvent('Piano', `2027-01-13T${startTime}`, '2027-01-13T17:45')];

        const [entry] = listEntries(events, { household: buildHousehold({ clock_format: clockFormat }) });

        expect(entry.timeLabel).toBe(expectedLabel);
    });

    test('the status follows the clock', () => {
        const entries = listEntries([schoolRun, assembly], { now: '2027-01-12T09:01:00Z' });

        expect(entries.map(({ status }) => status)).toEqual(['finished', 'current']);
    });

    test.each([
        ['07:59:30', 'in 1 min'],
        ['07:00:00', 'in 1 h'],
        ['05:55:00', 'in 2 h 5 min'],
    ])('at %s only the next event is counted down', (time, expectedCountdown) => {
        const entries = listEntries([schoolRun, assembly], { now: `2027-01-12T${time}Z` });

        expect(entries.map(({ countdown }) => countdown)).toEqual([expectedCountdown, null]);
    });
});

test('an invitation on two calendars has both colors and both members', () => {
    const members = [buildMember({ name: 'Mira' }), buildMember({ name: 'Theo' })];
    const calendars = [
        buildCalendarLink({ color: '#111111', member_id: members[0].id }),
        buildCalendarLink({ color: '#222222', member_id: members[1].id }),
    ];
    const event = { ...schoolRun, calendar_link_ids: calendars.map(({ id }) => id) };

    expect(listEntries([event], { members, calendars })).toMatchObject([{ colors: ['#111111', '#222222'], members }]);
});

test('upcoming entries leave out finished events and list a long event once', () => {
    const trip = buildEvent('Trip', '2027-01-13', '2027-01-16');
    const piano = buildEvent('Piano', '2027-01-15T17:00', '2027-01-15T17:45');
    const snapshot = buildSnapshot({ events: [schoolRun, assembly, trip, piano] });

    const entries = getUpcomingEntries(snapshot, getTime('2027-01-12T09:10:00Z', snapshot), 3);

    expect(entries.map(({ event }) => event)).toEqual([assembly, trip, piano]);
});

test('there is no next entry once today’s last event has started', () => {
    const snapshot = buildSnapshot({
        events: [schoolRun, buildEvent('Piano', '2027-01-13T17:00', '2027-01-13T17:45')],
    });

    expect(getNextEntry(snapshot, getTime('2027-01-12T08:00:00Z', snapshot))).toBeNull();
});
