import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { buildCalendarLink, buildEvent } from '../../test/calendarFactories';
import { buildMember, buildSnapshot } from '../../test/factories';
import { createErrorReply } from '../../test/mockServer';
import { renderPhone } from '../../test/renderPhone';
import { pressControl, typeInField } from '../../test/userActions';

const mira = buildMember();
const schoolRun = buildEvent('School run', '2027-01-12T08:15', '2027-01-12T08:45', { member_id: mira.id });
const piano = buildEvent('Piano', '2027-01-14T17:00', '2027-01-14T17:45', { occurrence_date: '2027-01-14' });
const pianoSeries = {
    ...buildEvent('Piano', '2027-01-07T17:00', '2027-01-07T17:45', { id: piano.id }),
    repeat: 'weekly',
    repeat_days: 8,
    repeat_until: null,
};

/** Confirms the typed local date and time, such as '2027-01-20T09:00'. */
function TextDatePicker({ onConfirm }) {
    return <TextInput aria-label="Picker" onChangeText={(text) => onConfirm(new Date(text))} />;
}

async function pickDateTime(fieldName, text) {
    await pressControl(new RegExp(`^${fieldName}`));
    await typeInField('Picker', text);
}

function renderCalendar({ path = '/calendar', events = [schoolRun, piano], links = [], routes } = {}) {
    return renderPhone({
        path,
        snapshot: buildSnapshot({ members: [mira], events, calendars: links }),
        services: { DatePicker: TextDatePicker },
        routes: {
            'GET /calendars': links,
            [`GET /events/${piano.id}`]: pianoSeries,
            'GET /events/later': [],
            'POST /events': {},
            ...routes,
        },
    });
}

describe('agenda', () => {
    test('lists events with their member or calendar, and the last sync', async () => {
        const school = buildCalendarLink({ last_sync_at: '2027-01-12T07:38:30Z' });
        const books = buildEvent('Books due', '2027-01-12', '2027-01-13', { calendar_link_ids: [school.id] });
        await renderCalendar({ events: [schoolRun, books], links: [school] });

        expect(screen.getByText('All day · School')).toBeOnTheScreen();
        expect(screen.getByText('8:15 · in 33 min · Mira')).toBeOnTheScreen();
        expect(screen.getByText('Synced 3 min ago')).toBeOnTheScreen();
    });

    test('starts from the day picked in the strip', async () => {
        await renderCalendar();

        await pressControl('Wednesday, 13 January, 0 events', 'radio');

        expect(screen.queryByText('School run')).toBeNull();
        expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
        expect(screen.getByText('Piano')).toBeOnTheScreen();
    });

    test('lists an event past the two weeks under Later', async () => {
        const laterEvents = [buildEvent('Wedding', '2027-06-05', '2027-06-06')];
        await renderCalendar({ events: [], routes: { 'GET /events/later': laterEvents } });

        expect(screen.getByText('Sat 5 Jun 2027 · All day')).toBeOnTheScreen();
    });

    test('an imported event offers no editing', async () => {
        await renderCalendar({ events: [{ ...schoolRun, source: 'feed' }] });

        await pressControl(/^School run/);

        expect(screen.getByText('To change this event, edit it in that calendar.')).toBeOnTheScreen();
        expect(screen.queryByText('Edit event')).toBeNull();
    });

    test('Today shows the next three events', async () => {
        const trips = ['15', '16'].map((day) => buildEvent(`Trip ${day}`, `2027-01-${day}`, '2027-01-20'));
        await renderCalendar({ path: '/', events: [schoolRun, piano, ...trips] });

        expect(screen.getByText('Thu 14 Jan · 17:00 – 17:45')).toBeOnTheScreen();
        expect(screen.getByText('Trip 15')).toBeOnTheScreen();
        expect(screen.queryByText('Trip 16')).toBeNull();
    });
});

describe('deleting', () => {
    test('one occurrence names its date', async () => {
        const route = 'DELETE /events/{id}/occurrences/2027-01-14';
        const { server } = await renderCalendar({ routes: { [route]: () => undefined } });

        await pressControl(/^Piano/);
        await pressControl('Delete only this one');
        await pressControl('Delete');

        expect(server.getRequests(route)).toHaveLength(1);
    });

    test('a failure is shown and the event stays', async () => {
        await renderCalendar({ routes: { 'DELETE /events/{id}': createErrorReply(503, 'service_unavailable') } });

        await pressControl(/^School run/);
        await pressControl('Delete event');
        await pressControl('Delete');

        expect(screen.getByText(/having a short break/)).toBeOnTheScreen();
        expect(screen.getByText('School run')).toBeOnTheScreen();
    });
});

describe('editor', () => {
    async function startEvent(routes) {
        const { server } = await renderCalendar({ path: '/event', routes });
        await typeInField('Title', 'Dentist');
        return () => server.getRequests('POST /events').map(({ body }) => body);
    }

    test('moving the start keeps the length, and sends wall-clock times', async () => {
        const getBodies = await startEvent();

        await pressControl('Mira', 'radio');
        await pickDateTime('Start time', '2027-01-12T23:30');
        await pressControl('Save');

        expect(getBodies()).toMatchObject([
            { title: 'Dentist', member_id: mira.id, start: '2027-01-12T23:30:00', end: '2027-01-13T00:30:00' },
        ]);
    });

    test('an all-day event is sent with an exclusive end', async () => {
        const getBodies = await startEvent();

        await pressControl('All day', 'switch');
        await pickDateTime('End date', '2027-01-14T00:00');
        await pressControl('Save');

        expect(getBodies()).toMatchObject([{ all_day: true, start_date: '2027-01-12', end_date: '2027-01-15' }]);
    });

    test('a weekly repeat starts with the weekday of the start', async () => {
        const getBodies = await startEvent();

        await pickDateTime('Start date', '2027-01-15T00:00');
        await pressControl(/^Repeat/);
        await pressControl('Weekly', 'radio');
        await pressControl('Monday', 'checkbox');
        await pressControl('Save');

        expect(getBodies()).toMatchObject([{ repeat: 'weekly', repeat_days: 16 | 1, repeat_until: null }]);
    });

    test('an end before the start is refused', async () => {
        const getBodies = await startEvent();

        await pickDateTime('End time', '2027-01-12T06:00');
        await pressControl('Save');

        expect(screen.getByText('Choose an end after the start.')).toBeOnTheScreen();
        expect(getBodies()).toEqual([]);
    });

    test('a retry after a failed save repeats the input and the id', async () => {
        const getBodies = await startEvent({ 'POST /events': createErrorReply(503, 'service_unavailable') });

        await pressControl('Save');
        await pressControl('Save');

        const [firstBody, secondBody] = getBodies();
        expect(secondBody).toEqual(firstBody);
        expect(screen.getByText(/having a short break/)).toBeOnTheScreen();
    });

    test('editing one occurrence keeps its own date', async () => {
        const route = 'PUT /events/{id}/occurrences/2027-01-14';
        const { server } = await renderCalendar({ routes: { [route]: {} } });

        await pressControl(/^Piano/);
        await pressControl('Edit only this one');
        await typeInField('Title', 'Piano exam');
        await pressControl('Save');

        expect(server.getRequests(route)[0].body).toMatchObject({ title: 'Piano exam', start: '2027-01-14T17:00:00' });
    });

    test('renaming the series sends nothing else, which keeps a co-parent’s edit', async () => {
        const { server } = await renderCalendar({ routes: { 'PATCH /events/{id}': {} } });

        await pressControl(/^Piano/);
        await pressControl('Edit all repeats');
        await typeInField('Title', 'Piano exam');
        await pressControl('Save');

        expect(server.getRequests('PATCH /events/{id}')[0].body).toEqual({ title: 'Piano exam' });
    });

    test('changing a weekday of the series sends its whole schedule', async () => {
        const { server } = await renderCalendar({ routes: { 'PATCH /events/{id}': {} } });

        await pressControl(/^Piano/);
        await pressControl('Edit all repeats');
        await pressControl('Monday', 'checkbox');
        await pressControl('Save');

        expect(server.getRequests('PATCH /events/{id}')[0].body).toEqual({
            all_day: false,
            start: '2027-01-07T17:00:00',
            end: '2027-01-07T17:45:00',
            repeat: 'weekly',
            repeat_days: 9,
            repeat_until: null,
        });
    });
});
