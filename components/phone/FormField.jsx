import { useController } from 'react-hook-form';

import Field from './Field';

/** Binds the control `as`, which takes `label`, `value` and `onChange`, to the react-hook-form field `name`. */
export default function FormField({ as: Control, control, name, label, isLabelHidden, hint, style, ...controlProps }) {
    const { field, fieldState } = useController({ control, name });
    return (
        <Field label={isLabelHidden ? undefined : label} hint={hint} error={fieldState.error?.message} style={style}>
            <Control label={label} value={field.value} onChange={field.onChange} {...controlProps} />
        </Field>
    );
}
