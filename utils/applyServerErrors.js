import { getErrorMessage } from './errorMessages';

/**
 * Shows a failed request on a react-hook-form `form`: each of `error.fields` beside its field, and any other
 * failure as `errors.root.server`. The form's values stay as they are.
 */
export function applyServerErrors(error, form) {
    const fieldErrors = Object.entries(error.fields ?? {});
    if (fieldErrors.length === 0) form.setError('root.server', { message: getErrorMessage(error) });

    for (const [fieldName, [message]] of fieldErrors) {
        const isFormField = form.getValues(fieldName) !== undefined;
        form.setError(isFormField ? fieldName : 'root.server', { message });
    }
}
