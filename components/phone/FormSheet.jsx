import { useFormState } from 'react-hook-form';

import Button from './Button';
import FormError from './FormError';
import Sheet from './Sheet';

/** A Sheet for a react-hook-form `control`, with its server error, its submit button and the discard question. */
export default function FormSheet({ control, onSubmit, submitLabel = 'Save', isDestructive, ...sheetProps }) {
    const { isDirty, isSubmitting } = useFormState({ control });
    const variant = isDestructive ? 'destructive' : 'primary';
    const footer = (
        <>
            <FormError control={control} />
            <Button label={submitLabel} variant={variant} isLoading={isSubmitting} onPress={onSubmit} />
        </>
    );
    return <Sheet isDirty={isDirty} footer={footer} {...sheetProps} />;
}
