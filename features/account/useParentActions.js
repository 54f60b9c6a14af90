import { useConfirm, useToast } from '../../hooks/useOverlay';
import { useGrantOwnership, useRemoveParent } from './useParents';

/**
 * Returns functions that take a parent, ask for confirmation, apply the change and report its result. Each resolves
 * once the confirmation is answered.
 */
export function useParentActions() {
    const confirm = useConfirm();
    const { showToast, showErrorToast } = useToast();
    const grantOwnership = useGrantOwnership();
    const removeParent = useRemoveParent();

    async function confirmAndMutate(mutation, parent, { successMessage, ...confirmation }) {
        if (!(await confirm(confirmation))) return;
        mutation.mutateAsync(parent).then(() => showToast(successMessage), showErrorToast);
    }

    return {
        makeOwner: (parent) =>
            confirmAndMutate(grantOwnership, parent, {
                title: 'Make them an owner?',
                message: `${parent.email} will be able to remove other parents, including you.`,
                confirmLabel: 'Make owner',
                successMessage: `${parent.email} is now an owner`,
            }),
        removeParent: (parent) =>
            confirmAndMutate(removeParent, parent, {
                title: 'Remove this parent?',
                message: `${parent.email} loses access at once. Their invitations and Google calendars are removed too.`,
                confirmLabel: 'Remove',
                isDestructive: true,
                successMessage: 'Parent removed',
            }),
        leaveHousehold: (parent) =>
            confirmAndMutate(removeParent, parent, {
                title: 'Leave this household?',
                message:
                    'You’ll be signed out, and your Google calendars are removed. If you pay for Starnest, your store keeps billing until you cancel.',
                confirmLabel: 'Leave',
                isDestructive: true,
                successMessage: 'You’ve left the household',
            }),
    };
}
