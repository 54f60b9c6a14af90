import { screen } from '@testing-library/react-native';

import { buildMember, buildRoutine, buildSnapshot } from '../../test/factories';
import { createErrorReply } from '../../test/mockServer';
import { renderPhone } from '../../test/renderPhone';
import { pressControl } from '../../test/userActions';

const mira = buildMember();
const theo = buildMember({ name: 'Theo' });
const sam = buildMember({ name: 'Sam', role: 'parent' });
const members = [mira, theo, sam];

describe('the routine list', () => {
    const routine = buildRoutine(mira);
    const renderRoutines = (routines, routes) =>
        renderPhone({ path: '/routines', snapshot: buildSnapshot({ members, routines }), routes });

    test('pauses a routine at once', async () => {
        const { server } = await renderRoutines([routine], { 'PATCH /routines/{id}': () => new Promise(() => {}) });

        await pressControl('School morning for Mira is active', 'switch');

        expect(screen.getByText('Morning · 1 task · paused')).toBeVisible();
        expect(server.getRequests(`PATCH /routines/${routine.id}`)[0].body).toEqual({ active: false });
    });

    test('reverts a pause that the server refuses', async () => {
        await renderRoutines([routine], { 'PATCH /routines/{id}': createErrorReply(500, 'internal_error') });

        await pressControl('School morning for Mira is active', 'switch');

        expect(screen.getByRole('switch')).toBeChecked();
        expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
    });

    test('offers templates for a child without routines', async () => {
        await renderRoutines([routine]);

        await pressControl('Add a routine for Theo');

        expect(screen.getByRole('checkbox', { name: 'Theo' })).toBeChecked();
        expect(screen.getByRole('checkbox', { name: 'Mira' })).not.toBeChecked();
    });
});

describe('templates', () => {
    async function renderTemplates(routines = []) {
        const snapshot = buildSnapshot({ members, routines });
        const { server } = await renderPhone({ path: '/new-routine', snapshot });
        server.routes['POST /routines/batch'] = ({ body }) =>
            server.updateSnapshot({ routines: [...routines, ...body.routines] });
        return server;
    }

    const getRecipientIds = (server) =>
        server
            .getRequests('POST /routines/batch')
            .flatMap(({ body }) => body.routines.map(({ member_id }) => member_id));

    test('one press gives a template to every child', async () => {
        const server = await renderTemplates();

        await pressControl('Add Bedtime');

        expect(getRecipientIds(server)).toEqual([mira.id, theo.id]);
        expect(screen.getByRole('button', { name: 'Bedtime added' })).toBeDisabled();
    });

    test('skip a child who already has the template', async () => {
        const server = await renderTemplates([buildRoutine(mira, { title: 'Bedtime' })]);

        await pressControl('Add Bedtime');

        expect(getRecipientIds(server)).toEqual([theo.id]);
    });

    test('name the child who is at the routine limit', async () => {
        const server = await renderTemplates(Array.from({ length: 30 }, () => buildRoutine(theo)));

        await pressControl('Add Bedtime');

        expect(screen.getByText('Theo already has 30 routines. Delete one first.')).toBeOnTheScreen();
        expect(getRecipientIds(server)).toEqual([]);
    });

    test('open in the editor to be customised', async () => {
        await renderTemplates();

        await pressControl('Customise Bedtime');

        expect(screen.getByDisplayValue('Bedtime')).toBeVisible();
        expect(screen.getByRole('radio', { name: 'Evening' })).toBeChecked();
    });
});

test('Settings makes later blocks view-only', async () => {
    const { server } = await renderPhone({ path: '/settings', routes: { 'PATCH /household': {} } });

    await pressControl(/Later blocks are view-only/, 'switch');

    expect(server.getRequests('PATCH /household')[0].body).toEqual({ later_blocks_view_only: true });
});
