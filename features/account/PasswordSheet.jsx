import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import FormSheet from '../../components/phone/FormSheet';
import ThemedText from '../../components/phone/ThemedText';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useOverlay';
import { newPasswordSchema, passwordChangeSchema } from '../auth/authSchemas';
import { openMagicLinkScreen } from '../auth/magicLinkNavigation';
import PasswordField from '../auth/PasswordField';
import { useSavePassword, useSendMagicLink } from '../auth/useAuthMutations';

export default function PasswordSheet({ account, onClose }) {
    const form = useForm({
        resolver: yupResolver(account.has_password ? passwordChangeSchema : newPasswordSchema),
        defaultValues: { current_password: '', new_password: '' },
    });
    const savePassword = useSavePassword();
    const sendLink = useSendMagicLink();
    const { showToast, showErrorToast } = useToast();

    const handleSubmit = useFormSubmit(form, async (values) => {
        await savePassword.mutateAsync(values);
        onClose();
        showToast('Password saved');
    });

    function handleForgot() {
        if (sendLink.isPending) return;
        const request = { email: account.email, purpose: 'reset_password' };
        sendLink.mutate(request, {
            onSuccess() {
                onClose();
                openMagicLinkScreen(request);
            },
            onError: showErrorToast,
        });
    }

    return (
        <FormSheet
            title={account.has_password ? 'Change password' : 'Set a password'}
            control={form.control}
            submitLabel="Save password"
            onSubmit={handleSubmit}
            onClose={onClose}
        >
            <ThemedText variant="detail">Saving signs out your other phones. Your TVs keep working.</ThemedText>
            {account.has_password && (
                <PasswordField
                    control={form.control}
                    name="current_password"
                    label="Current password"
                    actionLabel="Forgot?"
                    onAction={handleForgot}
                    enterKeyHint="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => form.setFocus('new_password')}
                />
            )}
            <PasswordField
                control={form.control}
                name="new_password"
                label="New password"
                isNew
                onSubmitEditing={handleSubmit}
            />
        </FormSheet>
    );
}
