import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/phone/Button';
import FormError from '../../components/phone/FormError';
import SegmentedControl from '../../components/phone/SegmentedControl';
import { SPACING } from '../../constants/theme';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { applyServerErrors } from '../../utils/applyServerErrors';
import { signInSchema, signUpSchema } from './authSchemas';
import EmailField from './EmailField';
import { openMagicLinkScreen } from './magicLinkNavigation';
import PasswordField from './PasswordField';
import { usePasswordSignIn, useSendMagicLink } from './useAuthMutations';

const MODES = {
    signIn: { label: 'Sign in', path: '/auth/login', schema: signInSchema },
    signUp: { label: 'Create account', path: '/auth/signup', schema: signUpSchema },
};
const MODE_OPTIONS = Object.entries(MODES).map(([value, { label }]) => ({ value, label }));

/** Starts a session by password or by an emailed link. Signing in by link ends at `returnHref`. */
export default function CredentialsForm({ initialMode = 'signIn', returnHref }) {
    const [mode, setMode] = useState(initialMode);
    const { label, path, schema } = MODES[mode];
    const form = useForm({ resolver: yupResolver(schema), defaultValues: { email: '', password: '' } });
    const signIn = usePasswordSignIn(path);
    const sendLink = useSendMagicLink();
    const handleSubmit = useFormSubmit(form, signIn.mutateAsync);

    function handleModeChange(nextMode) {
        form.clearErrors();
        setMode(nextMode);
    }

    async function handleSendLink(purpose) {
        form.clearErrors();
        if (sendLink.isPending || !(await form.trigger('email', { shouldFocus: true }))) return;
        const request = { email: form.getValues('email').trim(), purpose };
        sendLink.mutate(request, {
            onSuccess: () => openMagicLinkScreen({ ...request, returnHref }),
            onError: (error) => applyServerErrors(error, form),
        });
    }

    return (
        <View style={styles.form}>
            <SegmentedControl label="Account" options={MODE_OPTIONS} value={mode} onChange={handleModeChange} />
            <EmailField
                control={form.control}
                autoComplete="email"
                textContentType="username"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField
                control={form.control}
                name="password"
                label="Password"
                isNew={mode === 'signUp'}
                actionLabel={mode === 'signIn' ? 'Forgot?' : undefined}
                onAction={() => handleSendLink('reset_password')}
                onSubmitEditing={handleSubmit}
            />
            <FormError control={form.control} />
            <Button label={label} isLoading={signIn.isPending} onPress={handleSubmit} style={styles.submit} />
            <Button
                label="Email me a sign-in link"
                variant="secondary"
                icon="send"
                isLoading={sendLink.isPending}
                onPress={() => handleSendLink('sign_in')}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    form: { gap: SPACING.md },
    submit: { marginTop: SPACING.md },
});
