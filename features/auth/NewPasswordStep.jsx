import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import Button from '../../components/phone/Button';
import FormError from '../../components/phone/FormError';
import StackScreen from '../../components/phone/StackScreen';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useOverlay';
import { newPasswordSchema } from './authSchemas';
import IllustratedTitle from './IllustratedTitle';
import { closeMagicLinkScreen } from './magicLinkNavigation';
import PasswordField from './PasswordField';
import { useSavePassword } from './useAuthMutations';

const RESET_MESSAGE = 'You’re signed in. Saving a new password signs out your other phones.';
const FIRST_LINK_MESSAGE =
    'Your email is now confirmed. To be safe, we cleared the password set before that and signed out other phones.';

/** Follows "Forgot?" (`isReset`), and the account's first link, which revokes its password. */
export default function NewPasswordStep({ isReset }) {
    const form = useForm({ resolver: yupResolver(newPasswordSchema), defaultValues: { new_password: '' } });
    const savePassword = useSavePassword();
    const { showToast } = useToast();
    const handleSubmit = useFormSubmit(form, async (values) => {
        await savePassword.mutateAsync(values);
        showToast('Password saved');
        closeMagicLinkScreen();
    });

    return (
        <StackScreen navigation="none">
            <IllustratedTitle
                emoji="🔑"
                title="Choose a new password"
                message={isReset ? RESET_MESSAGE : FIRST_LINK_MESSAGE}
            />
            <PasswordField
                control={form.control}
                name="new_password"
                label="New password"
                isNew
                onSubmitEditing={handleSubmit}
            />
            <FormError control={form.control} />
            <Button label="Save password" isLoading={savePassword.isPending} onPress={handleSubmit} />
            <Button label="Not now" variant="text" onPress={closeMagicLinkScreen} />
        </StackScreen>
    );
}
