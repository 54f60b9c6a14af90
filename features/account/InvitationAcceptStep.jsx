import { router } from 'expo-router';

import Banner from '../../components/phone/Banner';
import Button from '../../components/phone/Button';
import EmptyState from '../../components/phone/EmptyState';
import QueryBoundary from '../../components/phone/QueryBoundary';
import ThemedText from '../../components/phone/ThemedText';
import { useAccount } from '../../hooks/useAccount';
import { useConfirm, useToast } from '../../hooks/useOverlay';
import { useSession } from '../../hooks/useSession';
import { getErrorMessage } from '../../utils/errorMessages';
import CredentialsForm from '../auth/CredentialsForm';
import IllustratedTitle from '../auth/IllustratedTitle';
import DepartureBoundary from './DepartureBoundary';
import { useAcceptInvitation } from './useInvitations';

const DELETION_CONFIRMATION = {
    title: 'Delete your household and join?',
    message: 'Your own household and everything in it is deleted. This can’t be undone.',
    confirmLabel: 'Delete and join',
    isDestructive: true,
};

export default function InvitationAcceptStep({ invitation }) {
    const { code, household_name: householdName } = invitation;
    const { token } = useSession();
    const accountQuery = useAccount();
    const acceptInvitation = useAcceptInvitation();
    const confirm = useConfirm();
    const { showToast } = useToast();

    function handleJoined() {
        showToast(`You’ve joined “${householdName}”`);
        router.dismissTo('/');
    }

    async function handleJoin(isHouseholdDeleted) {
        if (isHouseholdDeleted && !(await confirm(DELETION_CONFIRMATION))) return;
        acceptInvitation.mutate({ code, confirm_household_deletion: isHouseholdDeleted }, { onSuccess: handleJoined });
    }

    const renderJoinButton = (isHouseholdDeleted) => (
        <>
            {acceptInvitation.error && <Banner tone="error" message={getErrorMessage(acceptInvitation.error)} />}
            <Button
                label="Join household"
                isLoading={acceptInvitation.isPending}
                onPress={() => handleJoin(isHouseholdDeleted)}
            />
            <ThemedText variant="caption" align="center">
                Joining as {accountQuery.data.email}
            </ThemedText>
        </>
    );

    if (accountQuery.data?.household_id === invitation.household_id) {
        return (
            <EmptyState
                emoji="🏠"
                title="You’re in"
                message={`You’re a parent in “${householdName}”.`}
                actionLabel="Continue"
                onAction={() => router.dismissTo('/')}
            />
        );
    }
    return (
        <>
            <IllustratedTitle
                emoji="🏠"
                title={`Join “${householdName}”`}
                message={`${invitation.inviter_email} invited you to be a co-parent.`}
            />
            {token ? (
                <QueryBoundary query={accountQuery}>
                    {(account) => <DepartureBoundary account={account}>{renderJoinButton}</DepartureBoundary>}
                </QueryBoundary>
            ) : (
                <CredentialsForm initialMode="signUp" returnHref={{ pathname: '/join', params: { code } }} />
            )}
        </>
    );
}
