import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playErrorHaptic } from '../services/haptics';
import { applyServerErrors } from '../utils/applyServerErrors';
import { getErrorMessage } from '../utils/errorMessages';

// iOS has no live regions, so VoiceOver would otherwise miss that the submission failed.
function announceFailure(error) {
    playErrorHaptic();
    AccessibilityInfo.announceForAccessibility(getErrorMessage(error));
}

function pickChangedValues(form, values) {
    // Validation casts `values`, so the input is compared as it was typed.
    const isChanged = ([name]) => form.getValues(name) !== form.formState.defaultValues[name];
    return Object.fromEntries(Object.entries(values).filter(isChanged));
}

/**
 * Returns a handler that validates `form` and awaits `onSubmit(values, changedValues)`. A rejection is shown on the
 * form, which keeps its values. A call during a submission is ignored. A PATCH sends `changedValues`, which keeps what
 * a co-parent has changed in other fields meanwhile.
 */
export function useFormSubmit(form, onSubmit) {
    const isSubmittingRef = useRef(false);

    async function submitValues(values) {
        try {
            await onSubmit(values, pickChangedValues(form, values));
        } catch (error) {
            announceFailure(error);
            applyServerErrors(error, form);
        }
    }

    return async function submitForm() {
        if (isSubmittingRef.current) return;
        isSubmittingRef.current = true;
        await form
            .handleSubmit(submitValues, () => announceFailure({ code: 'validation_failed' }))()
            .finally(() => {
                isSubmittingRef.current = false;
            });
    };
}
