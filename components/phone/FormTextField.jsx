import { useController } from 'react-hook-form';

import TextField from './TextField';

/** A TextField bound to the react-hook-form field `name`. `form.setFocus(name)` focuses it. */
export default function FormTextField({ control, name, onChangeText, ...textFieldProps }) {
    const { field, fieldState } = useController({ control, name });
    const { ref, value, onChange, onBlur } = field;

    function handleChangeText(text) {
        onChange(text);
        onChangeText?.(text);
    }

    return (
        <TextField
            ref={ref}
            value={value}
            error={fieldState.error?.message}
            onChangeText={handleChangeText}
            onBlur={onBlur}
            {...textFieldProps}
        />
    );
}
