import { useRef } from 'react';

import { playErrorHaptic } from '../services/haptics';
import { applyServerErrors } from '../utils/applyServerErrors';

/**
 * Returns a handler that validates `form` and awaits `onSubmit(values)`. A rejection is shown on the form, which
 * keeps its values. A call during a submission is ignored.
 */
export function useFormSubmit(form, onSubmit) {
    const isSubmittingRef = useRef(false);

    async function submitValues(values) {
        try {
            await onSubmit(values);
        } catch (error) {
            playErrorHaptic();
            applyServerErrors(error, form);
        }
    }

    return async function submitForm() {
        if (isSubmittingRef.current) return;
        isSubmittingRef.current = true;
        await form
            .handleSubmit(submitValues, playErrorHaptic)()
            .finally(() => {
                isSubmittingRef.current = false;
            });
    };
}
