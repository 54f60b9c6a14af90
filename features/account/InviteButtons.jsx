import { useState } from 'react';

import Banner from '../../components/phone/Banner';
import Button from '../../components/phone/Button';
import { MAX_PARENTS } from '../../constants/limits';
import { useToast } from '../../hooks/useOverlay';
import { generateId } from '../../utils/generateId';
import EmailInvitationSheet from './EmailInvitationSheet';
import InvitationLinkSheet from './InvitationLinkSheet';
import { useCreateInvitation } from './useInvitations';

export default function InviteButtons({ isAtLimit }) {
    const [isEmailSheetOpen, setIsEmailSheetOpen] = useState(false);
    const createLink = useCreateInvitation();
    const { showErrorToast } = useToast();

    function handleCreateLink() {
        const id = createLink.isError ? createLink.variables.id : generateId();
        createLink.mutate({ id }, { onError: showErrorToast });
    }

    return (
        <>
            {isAtLimit ? (
                <Banner message={`A household has room for ${MAX_PARENTS} parents, counting open invitations.`} />
            ) : (
                <>
                    <Button
                        label="Invite by email"
                        icon="mail"
                        isDisabled={createLink.isPending}
                        onPress={() => setIsEmailSheetOpen(true)}
                    />
                    <Button
                        label="Invite with a link"
                        icon="link"
                        variant="secondary"
                        isLoading={createLink.isPending}
                        onPress={handleCreateLink}
                    />
                </>
            )}
            {isEmailSheetOpen && <EmailInvitationSheet onClose={() => setIsEmailSheetOpen(false)} />}
            {createLink.data && <InvitationLinkSheet invitation={createLink.data} onClose={createLink.reset} />}
        </>
    );
}
