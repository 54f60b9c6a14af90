import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import Button from '../../components/phone/Button';
import FormError from '../../components/phone/FormError';
import FormTextField from '../../components/phone/FormTextField';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import IllustratedTitle from '../auth/IllustratedTitle';
import { usePreviewInvitation } from './useInvitations';

const SCHEMA = object({
    code: string()
        // A pasted link ends in "#<code>".
        .transform((text) => text.split('#').at(-1).trim())
        .matches(/^([\s-]*[a-z\d]){10}$/i, 'Enter the 10-character code, or paste the link.'),
});

export default function InvitationCodeStep({ linkCode, onFound }) {
    const form = useForm({ resolver: yupResolver(SCHEMA), defaultValues: { code: linkCode ?? '' } });
    const previewInvitation = usePreviewInvitation();
    const handleSubmit = useFormSubmit(form, async ({ code }) => onFound(await previewInvitation.mutateAsync(code)));

    const handleLinkOpen = useEffectEvent(handleSubmit);
    useEffect(() => {
        if (linkCode) handleLinkOpen();
    }, [linkCode]);

    return (
        <>
            <IllustratedTitle
                emoji="🔗"
                title="Join your family"
                message="Ask a parent to invite you from their Settings, then enter the code or link here."
            />
            <FormTextField
                control={form.control}
                name="code"
                label="Invitation code or link"
                icon="link"
                placeholder="XXXXX-XXXXX"
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="go"
                onSubmitEditing={handleSubmit}
            />
            <FormError control={form.control} />
            <Button label="Continue" isLoading={previewInvitation.isPending} onPress={handleSubmit} />
        </>
    );
}
