import { screen } from '@testing-library/react-native';

import { buildAccount, buildHousehold, buildSnapshot } from '../../test/factories';
import { createErrorReply } from '../../test/mockServer';
import { getModalTitles } from '../../test/modals';
import { renderPhone } from '../../test/renderPhone';
import { pressControl, typeInField } from '../../test/userActions';

jest.mock('expo-localization', () => ({
    getCalendars: () => [{ timeZone: 'America/New_York', uses24hourClock: false }],
    getLocales: () => [{ temperatureUnit: 'fahrenheit' }],
}));

const CHICAGO = {
    name: 'Chicago',
    country: 'United States',
    region: 'Illinois',
    lat: 41.85,
    lon: -87.65,
    timezone: 'America/Chicago',
};
const CHICAGO_FIELDS = { lat: 41.85, lon: -87.65, place_label: 'Chicago' };
const SEARCH_ROUTES = {
    'GET /cities': ({ query }) => (query.query === 'chic' ? [CHICAGO] : []),
    'GET /timezones': ['America/Chicago', 'America/Los_Angeles', 'America/New_York'],
};

async function chooseChicago(openerName) {
    await pressControl(openerName);
    await typeInField('Search for a town or city', 'chic');
    await pressControl(/^Chicago/);
}

describe('Create Household', () => {
    async function renderCreateHousehold() {
        const { server, view } = await renderPhone({
            account: buildAccount({ household_id: null }),
            snapshot: buildSnapshot({ subscription: { state: 'none', expires_at: null } }),
            routes: SEARCH_ROUTES,
        });
        server.routes['POST /household'] = () => void (server.account = buildAccount());
        return { server, view };
    }

    async function submitHousehold() {
        await typeInField('Household name', 'The Parkers');
        await chooseChicago(/^Town or city/);
        await pressControl('Create household');
    }

    test('the time zone is pre-filled from the phone', async () => {
        await renderCreateHousehold();

        expect(screen.getByText('America / New York')).toBeOnTheScreen();
    });

    test('the request has the city’s location and time zone, and the phone’s units and clock', async () => {
        const { server } = await renderCreateHousehold();

        await submitHousehold();

        expect(server.getRequests('POST /household').map(({ body }) => body)).toEqual([
            {
                name: 'The Parkers',
                ...CHICAGO_FIELDS,
                timezone: 'America/Chicago',
                units: 'imperial',
                clock_format: 12,
            },
        ]);
    });

    test('a time zone that the parent chose is not replaced by the city’s', async () => {
        const { server } = await renderCreateHousehold();
        await pressControl(/^Time zone/);
        await typeInField('Search time zones', 'los ang');
        await pressControl('America / Los Angeles', 'radio');

        await submitHousehold();

        expect(server.getRequests('POST /household').map(({ body }) => body)[0].timezone).toBe('America/Los_Angeles');
    });

    test('success leads to Add Members', async () => {
        const { view } = await renderCreateHousehold();

        await submitHousehold();

        expect(view.getPathname()).toBe('/add-members');
    });

    test('a household that already exists also leads on', async () => {
        const { server, view } = await renderCreateHousehold();
        server.account = buildAccount();
        server.routes['POST /household'] = createErrorReply(409, 'household_exists');

        await submitHousehold();

        expect(view.getPathname()).toBe('/add-members');
    });

    test('a failure is shown at once while offline', async () => {
        const { server } = await renderCreateHousehold();
        await typeInField('Household name', 'The Parkers');
        await chooseChicago(/^Town or city/);
        server.setReachable(false);

        await pressControl('Create household');

        expect(screen.getByText(/^Can’t reach Starnest/)).toBeOnTheScreen();
    });

    test('an empty form names both missing fields', async () => {
        await renderCreateHousehold();

        await pressControl('Create household');

        expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
        expect(screen.getByText('Choose your town or city.')).toBeOnTheScreen();
    });
});

describe('Settings', () => {
    async function renderSettings() {
        const { server } = await renderPhone({ path: '/settings', routes: SEARCH_ROUTES });
        server.routes['PATCH /household'] = ({ body }) =>
            void server.updateSnapshot({ household: buildHousehold(body) });
        return server;
    }

    test.each([
        ['Temperature', '°F', { units: 'imperial' }],
        ['Clock', '12-hour', { clock_format: 12 }],
        ['Time zone', 'America / Chicago', { timezone: 'America/Chicago' }],
    ])('%s is saved and shown', async (rowName, optionName, expectedBody) => {
        const server = await renderSettings();

        await pressControl(rowName);
        await pressControl(optionName, 'radio');

        expect(server.getRequests('PATCH /household').map(({ body }) => body)).toEqual([expectedBody]);
        expect(screen.getByText(optionName)).toBeOnTheScreen();
    });

    test('a failed change is reported and taken back', async () => {
        const server = await renderSettings();
        server.setReachable(false);

        await pressControl('Temperature');
        await pressControl('°F', 'radio');

        expect(screen.getByText(/^Can’t reach Starnest/)).toBeOnTheScreen();
        expect(screen.getByText('°C')).toBeOnTheScreen();
    });

    test.each([
        ['Change time zone', { ...CHICAGO_FIELDS, timezone: 'America/Chicago' }],
        ['Keep my time zone', CHICAGO_FIELDS],
    ])('a city in another time zone asks, and follows "%s"', async (answer, expectedBody) => {
        const server = await renderSettings();

        await chooseChicago('Location');
        expect(getModalTitles()).toEqual(['Town or city']);
        await pressControl(answer);

        expect(server.getRequests('PATCH /household').map(({ body }) => body)).toEqual([expectedBody]);
        expect(getModalTitles()).toEqual([]);
    });

    test('closing a changed sheet asks first', async () => {
        await renderSettings();
        await pressControl('Name');
        await typeInField('Name', 'The Parkers');

        await pressControl('Close');
        await pressControl('Keep editing');

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('The Parkers');
    });
});
