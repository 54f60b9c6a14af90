import { screen } from '@testing-library/react-native';

import { buildCalendarLink } from '../../../test/calendarFactories';
import { createErrorReply } from '../../../test/mockServer';
import { renderPhone } from '../../../test/renderPhone';
import { flushRequests } from '../../../test/timers';
import { pressControl, typeInField } from '../../../test/userActions';

const account = { id: 'google-account', email: 'sam@example.com' };
const work = buildCalendarLink({ name: 'Work', source: 'google', google_account_id: account.id });

function renderCalendars({ path = '/calendars', links = [], isAvailable = true, routes, resultUrl = null } = {}) {
    return renderPhone({
        path,
        services: { openAuthSession: jest.fn(async () => resultUrl) },
        routes: {
            'GET /calendars': () => links,
            'GET /events/later': [],
            'GET /calendars/google': { is_available: isAvailable, accounts: links.length > 0 ? [account] : [] },
            'POST /calendars/google/connect': { consent_url: 'https://consent.test/' },
            'POST /calendars/google/complete': account,
            'PATCH /calendars/{id}': ({ body }) => (links = [{ ...links[0], ...body }])[0],
            ...routes,
        },
    });
}

const getBodies = (server, route) => server.getRequests(route).map(({ body }) => body);

describe('Google', () => {
    test('the code from the browser completes the connection once', async () => {
        const { server, services } = await renderCalendars({ resultUrl: 'starnest://calendars?completion_code=abc' });

        await pressControl(/^Connect Google Calendar/);
        await flushRequests();

        expect(services.openAuthSession).toHaveBeenCalledWith(
            'https://consent.test/',
            expect.stringMatching(/calendars$/),
        );
        expect(getBodies(server, 'POST /calendars/google/complete')).toEqual([{ completion_code: 'abc' }]);
        expect(screen.getByText('Google Calendar is connected')).toBeOnTheScreen();
    });

    test('closing the browser completes nothing', async () => {
        const { server } = await renderCalendars();

        await pressControl(/^Connect Google Calendar/);

        expect(getBodies(server, 'POST /calendars/google/complete')).toEqual([]);
    });

    test('a deep link that starts the app reports a missing scope', async () => {
        const routes = { 'POST /calendars/google/complete': createErrorReply(422, 'google_scope_missing') };
        await renderCalendars({ path: '/calendars?completion_code=abc', routes });

        expect(screen.getByText(/needs both calendar boxes ticked/)).toBeOnTheScreen();
    });

    test('is not offered when the server has no credentials', async () => {
        await renderCalendars({ isAvailable: false });

        expect(screen.getByText('Add a calendar link')).toBeOnTheScreen();
        expect(screen.queryByText('Connect Google Calendar')).toBeNull();
    });

    test('a refused grant offers Reconnect on the Calendar tab', async () => {
        const { server } = await renderCalendars({ path: '/calendar', links: [{ ...work, status: 'auth_error' }] });

        await pressControl('Reconnect');

        expect(getBodies(server, 'POST /calendars/google/connect')).toMatchObject([{ google_account_id: account.id }]);
    });

    test('an outage is explained without Reconnect', async () => {
        await renderCalendars({ links: [{ ...work, status: 'error', error_code: 'google_unavailable' }] });

        expect(screen.getByText('Google isn’t answering. Starnest keeps trying.')).toBeOnTheScreen();
        expect(screen.queryByText('Reconnect')).toBeNull();
    });

    test('disconnecting waits for the confirmation', async () => {
        const route = 'DELETE /calendars/google/accounts/{id}';
        const { server } = await renderCalendars({ links: [work], routes: { [route]: () => undefined } });

        await pressControl('Disconnect');
        expect(server.getRequests(route)).toHaveLength(0);

        await pressControl('Disconnect account');
        expect(server.getRequests(route)).toHaveLength(1);
    });
});

describe('picker', () => {
    const links = [{ ...work, enabled: false }];

    test('a ticked calendar stays ticked', async () => {
        await renderCalendars({ links });

        await pressControl(/^Work/, 'checkbox');

        expect(screen.getByRole('checkbox', { name: /^Work/ })).toBeChecked();
    });

    test('a refused tick is undone and explained', async () => {
        await renderCalendars({ links, routes: { 'PATCH /calendars/{id}': createErrorReply(422, 'limit_exceeded') } });

        await pressControl(/^Work/, 'checkbox');

        expect(screen.getByRole('checkbox', { name: /^Work/ })).not.toBeChecked();
        expect(screen.getByText(/no room for another/)).toBeOnTheScreen();
    });

    test('saves the color and the privacy choice', async () => {
        const { server } = await renderCalendars({ links });

        await pressControl('Edit Work');
        await pressControl('Teal', 'radio');
        await pressControl(/^Hide private/, 'switch');
        await pressControl('Save');

        expect(getBodies(server, 'PATCH /calendars/{id}')).toMatchObject([
            { color: '#44C8CA', hides_private_titles: false },
        ]);
    });
});

describe('calendar link', () => {
    async function submitFeed(url, reply) {
        const { server } = await renderCalendars({ routes: { 'POST /calendars/feeds': reply } });
        await pressControl(/^Add a calendar link/);
        await typeInField('Link', url);
        await typeInField('Name', 'School');
        await pressControl('Add calendar');
        return getBodies(server, 'POST /calendars/feeds');
    }

    test('is sent without the spaces around it', async () => {
        const bodies = await submitFeed(' webcal://example.com/term ', buildCalendarLink());

        expect(bodies).toMatchObject([{ url: 'webcal://example.com/term', name: 'School' }]);
    });

    test('text that is no link is refused on the phone', async () => {
        expect(await submitFeed('term dates')).toEqual([]);
        expect(screen.getByText(/^Enter a link that starts with/)).toBeOnTheScreen();
    });

    test('a web page names the cause and keeps the input', async () => {
        await submitFeed('https://example.com/', createErrorReply(422, 'feed_not_calendar'));

        expect(screen.getByText(/opens a web page, not a calendar/)).toBeOnTheScreen();
        expect(screen.getByDisplayValue('https://example.com/')).toBeOnTheScreen();
    });
});
