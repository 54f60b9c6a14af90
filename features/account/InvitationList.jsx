import IconButton from '../../components/phone/IconButton';
import ListGroup from '../../components/phone/ListGroup';
import ListRow from '../../components/phone/ListRow';
import SectionLabel from '../../components/phone/SectionLabel';
import { useConfirm, useToast } from '../../hooks/useOverlay';
import { formatDate } from '../../utils/formatTime';
import { useWithdrawInvitation } from './useInvitations';

export default function InvitationList({ invitations }) {
    const withdrawInvitation = useWithdrawInvitation();
    const confirm = useConfirm();
    const { showErrorToast } = useToast();

    async function handleWithdraw(invitation) {
        const isConfirmed = await confirm({
            title: 'Withdraw this invitation?',
            message: 'Its link and code stop working.',
            confirmLabel: 'Withdraw',
            isDestructive: true,
        });
        if (isConfirmed) withdrawInvitation.mutate(invitation, { onError: showErrorToast });
    }

    if (invitations.length === 0) return null;
    return (
        <>
            <SectionLabel title="Invited" />
            <ListGroup>
                {invitations.map((invitation) => {
                    const title = invitation.email || 'Shared link';
                    // The server writes times in the household's zone.
                    const [expiryDate] = invitation.expires_at.split('T');
                    return (
                        <ListRow
                            key={invitation.id}
                            icon={invitation.email ? 'mail' : 'link'}
                            title={title}
                            subtitle={`Expires ${formatDate(expiryDate, 'd MMMM')}`}
                            accessory={
                                <IconButton
                                    icon="x"
                                    label={`Withdraw invitation: ${title}`}
                                    variant="plain"
                                    onPress={() => handleWithdraw(invitation)}
                                />
                            }
                        />
                    );
                })}
            </ListGroup>
        </>
    );
}
