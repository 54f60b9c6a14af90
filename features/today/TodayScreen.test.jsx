import { screen } from '@testing-library/react-native';

import {
    buildCompletion,
    buildHousehold,
    buildMember,
    buildRoutine,
    buildSnapshot,
    buildTask,
    TODAY,
} from '../../test/factories';
import { createErrorReply } from '../../test/mockServer';
import { renderPhone } from '../../test/renderPhone';
import { pressControl, typeInField } from '../../test/userActions';

const YESTERDAY = '2027-01-11';
const EVENING = '2027-01-12T19:30:00Z';
const mira = buildMember({ star_balance: 24, current_streak: 6 });
const [makeBed, bath, story] = ['Make bed', 'Bath', 'Story'].map((title) => buildTask({ title }));
const routines = [
    buildRoutine(mira, { tasks: [makeBed] }),
    buildRoutine(mira, { title: 'Bedtime', block: 'evening', tasks: [bath, story] }),
];
const neverAnswer = () => new Promise(() => {});

function renderToday({ snapshot, ...options } = {}) {
    return renderPhone({ snapshot: buildSnapshot({ members: [mira], routines, ...snapshot }), ...options });
}

describe('member cards', () => {
    test('show progress, stars and streak', async () => {
        await renderToday({ snapshot: { completions: [buildCompletion(mira, makeBed)] } });

        expect(screen.getByRole('button', { name: 'Mira, 1 of 3 done today, 24 stars, 6-day streak' })).toBeVisible();
    });

    test('show a rest day in place of progress', async () => {
        const period = { id: 'period', member_ids: [mira.id], first_date: TODAY, last_date: TODAY };
        await renderToday({ snapshot: { excused_periods: [period] } });

        expect(screen.getByText('Rest day')).toBeVisible();
    });

    test('"Mark evening done" completes only the open evening tasks', async () => {
        const { server } = await renderToday({
            now: EVENING,
            snapshot: { completions: [buildCompletion(mira, bath)] },
            routes: { 'POST /completions/batch': neverAnswer },
        });

        await pressControl('Mark evening done for Mira');

        expect(server.getRequests('POST /completions/batch')[0].body.completions).toEqual([
            expect.objectContaining({ task_id: story.id, member_id: mira.id, local_date: TODAY }),
        ]);
        expect(screen.getByText('2 of 3 done today')).toBeVisible();
    });

    test('the toast after "Mark morning done" undoes it', async () => {
        const { server } = await renderToday({
            routes: { 'POST /completions/batch': {}, 'POST /completions/{id}/undo': {} },
        });
        await pressControl('Mark morning done for Mira');

        await pressControl('Undo');

        const [completion] = server.getRequests('POST /completions/batch')[0].body.completions;
        expect(server.getRequests(`POST /completions/${completion.id}/undo`)).toHaveLength(1);
    });

    test('a completion that fails offline is reverted and reported', async () => {
        const { server } = await renderToday();
        server.setReachable(false);

        await pressControl('Mark morning done for Mira');

        expect(screen.getByText(/Can’t reach Starnest/)).toBeOnTheScreen();
        expect(screen.getByText('Offline. Trying to reconnect…')).toBeOnTheScreen();
        expect(screen.getByText('0 of 3 done today')).toBeVisible();
    });
});

describe('the broken-streak card', () => {
    const members = [{ ...mira, current_streak: 0, broken_streak: { local_date: YESTERDAY, streak: 6 } }];

    test('"Did them" completes the tasks that were open yesterday', async () => {
        const tasks = [
            { ...bath, completion: buildCompletion(mira, bath, { local_date: YESTERDAY }) },
            { ...story, completion: null },
        ];
        const { server } = await renderToday({
            snapshot: { members },
            routes: { 'GET /members/{id}/history': [{ local_date: YESTERDAY, tasks }], 'POST /completions/batch': {} },
        });

        await pressControl('Did them');

        expect(server.getRequests('POST /completions/batch')[0].body.completions).toEqual([
            expect.objectContaining({ task_id: story.id, local_date: YESTERDAY }),
        ]);
    });

    test('"Excuse" excuses yesterday for that member', async () => {
        const { server } = await renderToday({ snapshot: { members }, routes: { 'POST /excused-periods': {} } });

        await pressControl('Excuse');

        expect(server.getRequests('POST /excused-periods')[0].body).toMatchObject({
            member_ids: [mira.id],
            first_date: YESTERDAY,
            last_date: YESTERDAY,
        });
    });

    test('"Missed" removes the card', async () => {
        const { server } = await renderToday({ snapshot: { members } });
        server.routes[`POST /members/${mira.id}/broken-streak/dismiss`] = () =>
            server.updateSnapshot({ members: [mira] });
        expect(screen.getByText('Mira’s 6-day streak ended')).toBeVisible();

        await pressControl('Missed');

        expect(screen.queryByText('Mira’s 6-day streak ended')).toBeNull();
    });

    test('is absent when the cached question is about an earlier date', async () => {
        await renderToday({ snapshot: { members }, now: '2027-01-13T07:00:00Z' });

        expect(screen.queryByText(/streak ended/)).toBeNull();
    });
});

describe('days off', () => {
    test('are saved for the chosen members', async () => {
        const theo = buildMember({ name: 'Theo' });
        const { server } = await renderToday({
            snapshot: { members: [mira, theo] },
            routes: { 'POST /excused-periods': {} },
        });
        await pressControl('Add days off');

        await pressControl('Theo', 'checkbox');
        await pressControl(/Repeat every other week/, 'switch');
        await pressControl('Save');

        expect(server.getRequests('POST /excused-periods')[0].body).toMatchObject({
            member_ids: [mira.id],
            first_date: TODAY,
            last_date: TODAY,
            repeats_biweekly: true,
        });
    });

    test('keep their input after a failed save', async () => {
        await renderToday({ routes: { 'POST /excused-periods': createErrorReply(503, 'service_unavailable') } });
        await pressControl('Add days off');
        await typeInField('Note (optional)', 'Half term');

        await pressControl('Save');

        expect(screen.getByText(/having a short break/)).toBeOnTheScreen();
        expect(screen.getByDisplayValue('Half term')).toBeOnTheScreen();
    });

    test('are refused at the limit', async () => {
        const period = { member_ids: [mira.id], first_date: YESTERDAY, last_date: YESTERDAY };
        const { server } = await renderToday({ snapshot: { excused_periods: Array(200).fill(period) } });
        await pressControl('Add days off');

        await pressControl('Save');

        expect(screen.getByText('A household has room for 200 sets of days off. Remove one first.')).toBeOnTheScreen();
        expect(server.getRequests('POST /excused-periods')).toEqual([]);
    });

    test('are removed after a confirmation', async () => {
        const period = { id: 'period', member_ids: [mira.id], first_date: TODAY, last_date: '2027-01-15', note: '' };
        const { server } = await renderToday({
            path: '/days-off',
            snapshot: { excused_periods: [period] },
            routes: { 'DELETE /excused-periods/{id}': undefined },
        });

        await pressControl('Remove Tue 12 Jan – Fri 15 Jan for Mira');
        await pressControl('Remove');

        expect(server.getRequests('DELETE /excused-periods/period')).toHaveLength(1);
    });
});

describe('the set-up checklist', () => {
    const household = buildHousehold({ setup_checklist_dismissed: false });

    test('marks finished steps and opens the screen of an open one', async () => {
        await renderToday({ snapshot: { household } });
        expect(screen.getByRole('button', { name: 'Add routines, done' })).toBeVisible();

        await pressControl('Pair the TV');

        expect(screen).toHavePathname('/pair-tv');
    });

    test('is hidden when dismissed', async () => {
        const { server } = await renderToday({ snapshot: { household }, routes: { 'PATCH /household': neverAnswer } });

        await pressControl('Dismiss');

        expect(screen.queryByText('Pair the TV')).toBeNull();
        expect(server.getRequests('PATCH /household')[0].body).toEqual({ setup_checklist_dismissed: true });
    });

    test('dismisses itself when every step is done', async () => {
        const { server } = await renderToday({
            snapshot: { household, photo_count: 1 },
            routes: {
                'GET /tv/devices': [{ id: 'tv', name: 'Living room TV', is_online: true }],
                'GET /calendars': [{ id: 'calendar', enabled: true, status: 'ok' }],
                'GET /invitations': [{ id: 'invitation' }],
                'PATCH /household': {},
            },
        });

        expect(screen.queryByText('Pair the TV')).toBeNull();
        expect(server.getRequests('PATCH /household')).toHaveLength(1);
    });
});
