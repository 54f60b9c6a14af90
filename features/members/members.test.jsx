import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MAX_MEMBERS } from '../../constants/limits';
import { buildMember, buildSnapshot } from '../../test/factories';
import { createErrorReply } from '../../test/mockServer';
import { renderPhone } from '../../test/renderPhone';
import { flushRequests } from '../../test/timers';
import { pressControl, typeInField } from '../../test/userActions';

const mira = buildMember();
const theo = buildMember({ name: 'Theo', color: '#44C8CA', avatar: '🐙', sort: 1 });

async function renderMembers(members = [mira, theo], path = '/members') {
    const { server, view } = await renderPhone({ path, snapshot: buildSnapshot({ members }) });
    const storeMembers = (nextMembers) => void server.updateSnapshot({ members: nextMembers });
    Object.assign(server.routes, {
        'POST /members': ({ body }) => storeMembers([...members, buildMember(body)]),
        'PATCH /members/{id}': () => undefined,
        'DELETE /members/{id}': ({ params }) => storeMembers(members.filter(({ id }) => id !== params.id)),
        'PUT /members/order': ({ body }) =>
            storeMembers(body.member_ids.map((id) => members.find((member) => member.id === id))),
    });
    return { server, view };
}

async function submitNewMember(name) {
    await pressControl('Add member');
    await typeInField('Name', name);
    await pressControl('Save');
}

async function moveMember(name, actionName) {
    fireEvent(screen.getByLabelText(`Reorder ${name}`), 'accessibilityAction', { nativeEvent: { actionName } });
    await flushRequests();
}

test('a saved member appears in the list', async () => {
    const { view } = await renderMembers();

    await submitNewMember('Juno');

    expect(view.getPathname()).toBe('/members');
    expect(screen.getByText('Juno')).toBeOnTheScreen();
});

test('a new member gets a color and an avatar that nobody has', async () => {
    const { server } = await renderMembers();

    await submitNewMember(' Juno ');

    expect(server.getRequests('POST /members').map(({ body }) => body)).toEqual([
        { id: expect.any(String), name: 'Juno', color: '#C9A8F0', avatar: '🦄', role: 'child' },
    ]);
});

test.each([
    ['a blank name', '   ', 'Enter a name.'],
    ['a name of 31 characters', 'a'.repeat(31), 'Use 30 characters or fewer.'],
])('%s is refused before a request', async (_name, name, expectedMessage) => {
    const { server } = await renderMembers();

    await submitNewMember(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(server.getRequests('POST /members')).toEqual([]);
});

test('a name is measured in code points', async () => {
    const { server } = await renderMembers();

    await submitNewMember('𠮷'.repeat(30));

    expect(server.getRequests('POST /members')).toHaveLength(1);
});

test('a field error of the server is shown and the input is kept', async () => {
    const { server } = await renderMembers();
    server.routes['POST /members'] = createErrorReply(422, 'validation_failed', {
        fields: { name: ['Not this one.'] },
    });

    await submitNewMember('Juno');

    expect(screen.getByText('Not this one.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Juno');
});

test('a retry after a failure repeats the id', async () => {
    const { server } = await renderMembers();
    server.routes['POST /members'] = createErrorReply(503, 'service_unavailable');
    await submitNewMember('Juno');

    await pressControl('Save');

    const [firstBody, secondBody] = server.getRequests('POST /members').map(({ body }) => body);
    expect(secondBody.id).toBe(firstBody.id);
});

test('a double press of Save sends one request', async () => {
    const { server } = await renderMembers();
    await pressControl(/^Mira/);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressControl('Save');

    expect(server.getRequests('PATCH /members/{id}')).toHaveLength(1);
});

test('an edit sends only the chosen role, color and avatar', async () => {
    const { server } = await renderMembers();
    await pressControl(/^Mira/);

    await pressControl('Parent', 'radio');
    await pressControl('Green', 'radio');
    await pressControl('More pictures');
    await typeInField('Search pictures', 'dino');
    await pressControl('dinosaur', 'radio');
    await pressControl('Save');

    expect(server.getRequests(`PATCH /members/${mira.id}`).map(({ body }) => body)).toEqual([
        { color: '#81C784', avatar: '🦖', role: 'parent' },
    ]);
});

test.each([
    ['Keep editing', '/members/edit'],
    ['Discard', '/members'],
])('going back from a changed form asks first, and "%s" leads to %s', async (answer, expectedPath) => {
    const { view } = await renderMembers();
    await pressControl(/^Mira/);
    await typeInField('Name', 'Mimi');

    act(() => router.back());
    await flushRequests();
    await pressControl(answer);

    expect(view.getPathname()).toBe(expectedPath);
});

test('a confirmed deletion removes the member', async () => {
    const { view } = await renderMembers();
    await pressControl(/^Mira/);

    await pressControl('Delete member');
    await pressControl('Delete');

    expect(view.getPathname()).toBe('/members');
    expect(screen.queryByText('Mira')).toBeNull();
});

test('deleting a member from their own page returns to Today', async () => {
    const { view } = await renderMembers([mira, theo], '/');
    await pressControl(/^Mira/);
    await pressControl('Edit Mira');

    await pressControl('Delete member');
    await pressControl('Delete');

    expect(view.getPathname()).toBe('/');
});

test('a cancelled deletion sends nothing', async () => {
    const { server } = await renderMembers();
    await pressControl(/^Mira/);

    await pressControl('Delete member');
    await pressControl('Cancel');

    expect(server.getRequests('DELETE /members/{id}')).toEqual([]);
});

test('a screen reader action reorders the members', async () => {
    const { server } = await renderMembers();

    await moveMember('Mira', 'moveDown');

    expect(server.getRequests('PUT /members/order').map(({ body }) => body)).toEqual([
        { member_ids: [theo.id, mira.id] },
    ]);
});

test('a failed reorder says so', async () => {
    const { server } = await renderMembers();
    server.setReachable(false);

    await moveMember('Theo', 'moveUp');

    expect(screen.getByText(/^Can’t reach Starnest/)).toBeOnTheScreen();
});

test('a full household explains the limit instead of opening the editor', async () => {
    const { view } = await renderMembers(Array.from({ length: MAX_MEMBERS }, () => buildMember()));

    await pressControl('Add member');

    expect(screen.getByText(/room for 20 members/)).toBeOnTheScreen();
    expect(view.getPathname()).toBe('/members');
});

test('a link to a deleted member says so', async () => {
    await renderPhone({ path: `/members/edit?id=${mira.id}` });

    expect(screen.getByText('That member is gone')).toBeOnTheScreen();
});

test('an editor that a link opened closes after Save', async () => {
    const { view } = await renderPhone({ path: '/members/edit', routes: { 'POST /members': mira } });
    await typeInField('Name', 'Mira');

    await pressControl('Save');

    expect(view.getPathname()).toBe('/');
});
