import { screen, within } from '@testing-library/react-native';

import { applyPendingCompletions } from '../utils/pendingCompletions';
import { buildMember, buildRoutine, buildSnapshot, buildTask } from './factories';
import { createErrorReply, createReply } from './mockServer';
import { renderTv } from './renderTv';
import { advanceTime, flushRequests } from './timers';
import { getFocusedControl, pressKey } from './tvRemote';

const RETRY_DURATION_MS = 6000;

export const mira = buildMember({ name: 'Mira', star_balance: 10, current_streak: 3, best_streak: 5 });
export const theo = buildMember({ name: 'Theo', avatar: '🐙', sort: 1 });
export const brushTeeth = buildTask({ title: 'Brush teeth', stars: 2 });
export const makeBed = buildTask({ title: 'Make bed', stars: 1 });
export const readBook = buildTask({ title: 'Read a book', stars: 3 });
export const feedDog = buildTask({ title: 'Feed the dog', stars: 1 });
export const packBag = buildTask({ title: 'Pack bag', stars: 1 });

/** Mira has two morning tasks and one evening task. Theo has two morning tasks. */
export function buildFamilySnapshot(overrides) {
    return buildSnapshot({
        members: [mira, theo],
        routines: [
            buildRoutine(mira, { tasks: [brushTeeth, makeBed] }),
            buildRoutine(mira, { block: 'evening', tasks: [readBook] }),
            buildRoutine(theo, { tasks: [feedDog, packBag] }),
        ],
        ...overrides,
    });
}

/** Makes the mock `server` store the TV's completions and undos. */
export function serveCompletions(server) {
    const storeEntry = (entry) => ({
        version: server.updateSnapshot(applyPendingCompletions(server.snapshot, [entry])),
    });
    server.routes['POST /tv/completions'] = ({ body }) =>
        server.snapshot.completions.some(({ id }) => id === body.id)
            ? createErrorReply(409, 'duplicate_completion')
            : createReply(201, storeEntry({ type: 'complete', completion: body }));
    server.routes['POST /tv/completions/{id}/undo'] = ({ body, params }) =>
        storeEntry({ type: 'undo', completion_id: params.id, ...body });
}

/** Renders a paired TV on buildFamilySnapshot(`snapshotOverrides`). */
export async function renderFamilyTv(snapshotOverrides, options) {
    const tv = await renderTv({ snapshot: buildFamilySnapshot(snapshotOverrides), ...options });
    serveCompletions(tv.server);
    return tv;
}

/** Ends the app and starts it again on the same storage and server. */
export async function restartTv({ view, server, services }) {
    view.unmount();
    return renderTv({ server, services });
}

export async function pushSnapshot(server, changes) {
    server.updateSnapshot(changes);
    await flushRequests();
}

export async function waitForRetry() {
    await advanceTime(RETRY_DURATION_MS);
    await flushRequests();
}

/** Renders a paired TV and waits until its cache is persisted. */
export async function renderCachedTv(snapshotOverrides) {
    const tv = await renderFamilyTv(snapshotOverrides);
    await advanceTime(500);
    return tv;
}

export async function completeTasksOffline(server) {
    server.setReachable(false);
    await pressKey('select', 'down', 'select');
    await flushRequests();
}

export function getColumn(memberName) {
    return within(screen.getByLabelText(memberName));
}

export function getTask(title) {
    return screen.getByRole('checkbox', { name: title });
}

export function getFocusedLabel() {
    return getFocusedControl().props.accessibilityLabel;
}
