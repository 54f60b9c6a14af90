import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import Button from '../../components/phone/Button';
import CodeInput from '../../components/phone/CodeInput';
import FormError from '../../components/phone/FormError';
import FormField from '../../components/phone/FormField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useOverlay';
import { SIGN_IN_CODE_LENGTH, signInCodeSchema } from './authSchemas';
import IllustratedTitle from './IllustratedTitle';
import { useMagicLinkSignIn, useSendMagicLink } from './useAuthMutations';

export default function SignInCodeStep({ email, purpose, onSignedIn }) {
    const form = useForm({ resolver: yupResolver(signInCodeSchema), defaultValues: { code: '' } });
    const signIn = useMagicLinkSignIn();
    const sendLink = useSendMagicLink();
    const { showToast, showErrorToast } = useToast();
    const handleSubmit = useFormSubmit(form, async ({ code }) => onSignedIn(await signIn.mutateAsync({ email, code })));

    function handleResend() {
        sendLink.mutate({ email, purpose }, { onSuccess: () => showToast('New email sent'), onError: showErrorToast });
    }

    return (
        <>
            <IllustratedTitle
                emoji="✉️"
                title="Check your email"
                message={`We sent a link to ${email}. Open it on this phone, or type the code from the email.`}
            />
            <FormField
                as={CodeInput}
                control={form.control}
                name="code"
                label="Code"
                length={SIGN_IN_CODE_LENGTH}
                enterKeyHint="go"
                onSubmitEditing={handleSubmit}
            />
            <FormError control={form.control} />
            <Button label="Continue" isLoading={signIn.isPending} onPress={handleSubmit} />
            <Button label="Send a new email" variant="text" isLoading={sendLink.isPending} onPress={handleResend} />
        </>
    );
}
