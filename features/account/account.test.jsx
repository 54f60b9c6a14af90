import { fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { buildAccount } from '../../test/factories';
import { createErrorReply, createReply } from '../../test/mockServer';
import { getModalTitles } from '../../test/modals';
import { renderPhone } from '../../test/renderPhone';
import { flushRequests } from '../../test/timers';
import { pressControl, typeInField } from '../../test/userActions';

const OWNER = buildAccount();
const CO_PARENT = buildAccount({ email: 'alex@example.com', is_owner: false });
const NEWCOMER = buildAccount({ email: 'new@example.com', household_id: null, is_owner: false });
const CODE = 'K7M4Q-X2PWD';
const INVITATION = { id: 'invitation', email: '', expires_at: '2027-01-19T07:42:00Z' };
const PREVIEW = { household_id: 'other', household_name: 'The Parks', inviter_email: 'jo@example.com' };
const SUBSCRIPTION = {
    state: 'active',
    period_ends_at: '2027-02-12T07:42:00Z',
    will_renew: true,
    store: 'apple',
    payer_email: OWNER.email,
    is_payer: true,
};
const ROUTES = {
    'GET /parents': [OWNER, CO_PARENT],
    'GET /invitations': [],
    'GET /subscription': SUBSCRIPTION,
    'POST /invitations': { ...INVITATION, code: CODE, url: `https://starnest.example/links/join#${CODE}` },
    'POST /invitations/preview': PREVIEW,
    'POST /invitations/accept': {},
    'DELETE /invitations/{id}': createReply(204),
    'DELETE /parents/{id}': createReply(204),
    'DELETE /account': createReply(204),
    'POST /auth/logout': createReply(204),
    'POST /auth/signup': { token: 'new-token' },
    'PUT /account/password': createReply(204),
};

function renderAt(path, { routes, ...options } = {}) {
    return renderPhone({ path, account: OWNER, routes: { ...ROUTES, ...routes }, ...options });
}

describe('Settings', () => {
    test('signing out works without a connection', async () => {
        const { server } = await renderAt('/settings');
        server.setReachable(false);

        await pressControl('Sign out');
        const [, confirmButton] = screen.getAllByRole('button', { name: 'Sign out' });
        fireEvent.press(confirmButton);
        await flushRequests();

        expect(screen).toHavePathname('/sign-in');
    });

    test('a wrong current password is shown beside its field', async () => {
        const fields = { current_password: ['That isn’t your current password.'] };
        const routes = { 'PUT /account/password': createErrorReply(422, 'validation_failed', { fields }) };
        await renderAt('/settings', { routes });

        await pressControl('Change password');
        await typeInField('Current password', 'wrong');
        await typeInField('New password', 'purple otter');
        await pressControl('Save password');

        expect(screen.getByText('That isn’t your current password.')).toBeOnTheScreen();
        expect(screen.getByLabelText('New password')).toHaveDisplayValue('purple otter');
    });

    test('an account without a password sets one without a current password', async () => {
        await renderAt('/settings', { account: { ...OWNER, has_password: false } });

        await pressControl('Set a password');
        await typeInField('New password', 'purple otter');
        await pressControl('Save password');

        expect(screen.getByText('Change password')).toBeOnTheScreen();
    });

    test('the export is downloaded with the token', async () => {
        const shareRemoteFile = jest.fn();
        await renderAt('/settings', { services: { shareRemoteFile } });

        await pressControl('Download my data');

        expect(shareRemoteFile.mock.calls[0][0]).toMatchObject({
            url: 'http://localhost/account/export',
            headers: { Authorization: 'Bearer test-token' },
        });
    });

    test('a failed export is reported', async () => {
        await renderAt('/settings', { services: { shareRemoteFile: () => Promise.reject(new Error('Disk full.')) } });

        await pressControl('Download my data');

        expect(screen.getByText(/The download didn’t finish/)).toBeOnTheScreen();
    });
});

describe('Parents', () => {
    test('an invitation is sent by email', async () => {
        const { server } = await renderAt('/parents');

        await pressControl('Invite by email');
        await typeInField('Their email', 'jo@example.com');
        await pressControl('Send invitation');

        expect(server.getRequests('POST /invitations')).toMatchObject([{ body: { email: 'jo@example.com' } }]);
    });

    test('a link is passed to the share sheet', async () => {
        const share = jest.spyOn(Share, 'share').mockResolvedValue({});
        await renderAt('/parents');

        await pressControl('Invite with a link');
        await pressControl('Share the link');

        expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`/links/join#${CODE}`) });
    });

    test('the email sheet cannot open while the sheet of a link is on its way', async () => {
        await renderAt('/parents', { routes: { 'POST /invitations': () => new Promise(() => {}) } });

        await pressControl('Invite with a link');

        expect(screen.getByRole('button', { name: 'Invite by email' })).toBeDisabled();
    });

    test('open invitations count toward the limit of parents', async () => {
        const invitations = ['a', 'b', 'c', 'd'].map((id) => ({ ...INVITATION, id }));
        await renderAt('/parents', { routes: { 'GET /invitations': invitations } });

        expect(screen.getByText(/room for 6 parents/)).toBeOnTheScreen();
        expect(screen.queryByText('Invite by email')).not.toBeOnTheScreen();
    });

    test('an invitation is withdrawn after confirmation', async () => {
        const { server } = await renderAt('/parents', { routes: { 'GET /invitations': [INVITATION] } });

        await pressControl('Withdraw invitation: Shared link');
        await pressControl('Withdraw');

        expect(server.getRequests('DELETE /invitations/invitation')).toHaveLength(1);
    });

    test('an owner removes a co-parent after confirmation', async () => {
        const { server } = await renderAt('/parents');

        await pressControl(/alex@example.com/);
        await pressControl('Remove from household');
        expect(getModalTitles()).toEqual(['Co-parent']);
        await pressControl('Remove');

        expect(server.getRequests(`DELETE /parents/${CO_PARENT.id}`)).toHaveLength(1);
        expect(getModalTitles()).toEqual([]);
    });

    test('a co-parent has no menu for the owner', async () => {
        await renderAt('/parents', { account: CO_PARENT });

        expect(screen.getByText(OWNER.email)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /sam@example.com/ })).not.toBeOnTheScreen();
    });
});

describe('Join', () => {
    test('a new parent creates an account from the link and joins', async () => {
        const { server } = await renderAt(`/join?code=${CODE}`, { token: null, account: NEWCOMER });

        await typeInField('Email', NEWCOMER.email);
        await typeInField('Password', 'purple otter');
        await pressControl('Create account');
        server.account = CO_PARENT;
        await pressControl('Join household');

        expect(server.getRequests('POST /invitations/accept')).toMatchObject([
            { body: { code: CODE, confirm_household_deletion: false } },
        ]);
        expect(screen).toHavePathname('/');
    });

    test('signing in by code returns to the invitation', async () => {
        const routes = { 'POST /auth/magic': createReply(202), 'POST /auth/magic/code': { token: 'new-token' } };
        await renderAt(`/join?code=${CODE}`, { token: null, account: NEWCOMER, routes });

        await typeInField('Email', NEWCOMER.email);
        await pressControl('Email me a sign-in link');
        await typeInField('Code', 'K7M4QX');
        await pressControl('Continue');

        expect(screen.getByRole('button', { name: 'Join household' })).toBeOnTheScreen();
    });

    test('a pasted link is reduced to its code', async () => {
        const { server } = await renderAt('/join', { account: NEWCOMER });

        await typeInField('Invitation code or link', `Join our family: https://starnest.example/links/join#${CODE}`);
        await pressControl('Continue');

        expect(server.getRequests('POST /invitations/preview')).toMatchObject([{ body: { code: CODE } }]);
    });

    test('a used invitation is explained', async () => {
        const routes = { 'POST /invitations/preview': createErrorReply(422, 'invalid_invitation') };
        await renderAt(`/join?code=${CODE}`, { routes });

        expect(screen.getByText(/invitation has expired or was already used/)).toBeOnTheScreen();
    });

    test('a sole owner confirms that their own household is deleted', async () => {
        const { server } = await renderAt(`/join?code=${CODE}`);

        await pressControl('Join household');
        expect(server.getRequests('POST /invitations/accept')).toEqual([]);
        await pressControl('Delete and join');

        expect(server.getRequests('POST /invitations/accept')[0].body.confirm_household_deletion).toBe(true);
    });
});

describe('Delete account', () => {
    test('a sole owner is offered the handover and told about billing', async () => {
        await renderAt('/delete-account');

        expect(screen.getByRole('button', { name: 'Make alex@example.com an owner' })).toBeOnTheScreen();
        expect(screen.getByText(/keeps billing/)).toBeOnTheScreen();
    });

    test('a co-parent is told that the household stays', async () => {
        const routes = { 'GET /subscription': { ...SUBSCRIPTION, is_payer: false } };
        await renderAt('/delete-account', { account: CO_PARENT, routes });

        expect(screen.getByText(/stay with the other parents/)).toBeOnTheScreen();
        expect(screen.queryByText(/keeps billing/)).not.toBeOnTheScreen();
    });

    test('deletion ends at the sign-in screen', async () => {
        const { server } = await renderAt('/delete-account');

        await pressControl('Delete account and household');
        await pressControl('Delete for good');

        expect(server.getRequests('DELETE /account')).toHaveLength(1);
        expect(screen).toHavePathname('/sign-in');
    });

    test('a failed deletion keeps the session', async () => {
        const routes = { 'DELETE /account': createErrorReply(503, 'service_unavailable') };
        await renderAt('/delete-account', { account: NEWCOMER, routes });

        await pressControl('Delete my account');
        await pressControl('Delete for good');

        expect(screen.getByText(/having a short break/)).toBeOnTheScreen();
        expect(screen).toHavePathname('/delete-account');
    });
});
