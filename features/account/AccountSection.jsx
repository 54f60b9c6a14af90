import { router } from 'expo-router';
import { useState } from 'react';

import ListGroup from '../../components/phone/ListGroup';
import ListRow from '../../components/phone/ListRow';
import SectionLabel from '../../components/phone/SectionLabel';
import { useAccount } from '../../hooks/useAccount';
import { useConfirm } from '../../hooks/useOverlay';
import ExportDataRow from './ExportDataRow';
import PasswordSheet from './PasswordSheet';
import { useSignOut } from './useSignOut';

const SIGN_OUT_CONFIRMATION = {
    title: 'Sign out?',
    message: 'Your TVs and other phones keep working.',
    confirmLabel: 'Sign out',
};

export default function AccountSection() {
    const { data: account } = useAccount();
    const [isEditingPassword, setIsEditingPassword] = useState(false);
    const confirm = useConfirm();
    const signOut = useSignOut();

    async function handleSignOut() {
        if (await confirm(SIGN_OUT_CONFIRMATION)) signOut.mutate();
    }

    if (!account) return null;
    return (
        <>
            <SectionLabel title="Account" />
            <ListGroup>
                <ListRow icon="mail" title={account.email} subtitle={account.is_owner ? 'Owner' : 'Co-parent'} />
                <ListRow
                    icon="lock"
                    title={account.has_password ? 'Change password' : 'Set a password'}
                    onPress={() => setIsEditingPassword(true)}
                />
                <ExportDataRow />
                <ListRow icon="log-out" title="Sign out" trailing={null} onPress={handleSignOut} />
                <ListRow
                    icon="trash-2"
                    title="Delete account"
                    isDestructive
                    onPress={() => router.push('/delete-account')}
                />
            </ListGroup>
            {isEditingPassword && <PasswordSheet account={account} onClose={() => setIsEditingPassword(false)} />}
        </>
    );
}
