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
