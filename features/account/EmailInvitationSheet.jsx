import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import FormSheet from '../../components/phone/FormSheet';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useOverlay';
import { emailRule } from '../auth/authSchemas';
import EmailField from '../auth/EmailField';
import { useCreateInvitation } from './useInvitations';

const SCHEMA = object({ email: emailRule });

export default function EmailInvitationSheet({ onClose }) {
    const form = useForm({ resolver: yupResolver(SCHEMA), defaultValues: { email: '' } });
    const createInvitation = useCreateInvitation();
    const { showToast } = useToast();

    // A retry needs no id: the server replaces an earlier invitation to the same email.
    const handleSubmit = useFormSubmit(form, async ({ email }) => {
        await createInvitation.mutateAsync({ email });
        onClose();
        showToast('Invitation sent');
    });

    return (
        <FormSheet
            title="Invite by email"
            control={form.control}
            submitLabel="Send invitation"
            onSubmit={handleSubmit}
            onClose={onClose}
        >
            <EmailField
                control={form.control}
                label="Their email"
                hint="The invitation works once, for 7 days."
                autoComplete="off"
                autoFocus
                enterKeyHint="send"
                onSubmitEditing={handleSubmit}
            />
        </FormSheet>
    );
}
