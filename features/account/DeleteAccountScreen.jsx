import { Redirect } from 'expo-router';
import { StyleSheet } from 'react-native';

import Button from '../../components/phone/Button';
import QueryBoundary from '../../components/phone/QueryBoundary';
import ScreenTitle from '../../components/phone/ScreenTitle';
import StackScreen from '../../components/phone/StackScreen';
import { SPACING } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useConfirm, useToast } from '../../hooks/useOverlay';
import { useSession } from '../../hooks/useSession';
import DepartureBoundary from './DepartureBoundary';
import { useDeleteAccount } from './useAccountData';

export default function DeleteAccountScreen() {
    const { token } = useSession();
    const accountQuery = useAccount();
    const deleteAccount = useDeleteAccount();
    const confirm = useConfirm();
    const { showToast, showErrorToast } = useToast();

    async function handleDelete(isHouseholdDeleted) {
        const isConfirmed = await confirm({
            title: isHouseholdDeleted ? 'Delete your account and household?' : 'Delete your account?',
            message: 'This can’t be undone.',
            confirmLabel: 'Delete for good',
            isDestructive: true,
        });
        if (isConfirmed) await deleteAccount.mutateAsync().then(() => showToast('Account deleted'), showErrorToast);
    }

    if (!token) return <Redirect href="/" />;
    return (
        <StackScreen>
            <QueryBoundary query={accountQuery}>
                {(account) => (
                    <>
                        <ScreenTitle title="Delete account" message={`This deletes ${account.email} for good.`} />
                        <DepartureBoundary account={account}>
                            {(isHouseholdDeleted) => (
                                <Button
                                    label={isHouseholdDeleted ? 'Delete account and household' : 'Delete my account'}
                                    variant="destructive"
                                    isLoading={deleteAccount.isPending}
                                    onPress={() => handleDelete(isHouseholdDeleted)}
                                    style={styles.button}
                                />
                            )}
                        </DepartureBoundary>
                    </>
                )}
            </QueryBoundary>
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    button: { marginTop: SPACING.md },
});
