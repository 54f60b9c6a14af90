import { useFormState } from 'react-hook-form';

import Banner from './Banner';

/** Shows the form's server error that belongs to no field. */
export default function FormError({ control, style }) {
    const message = useFormState({ control }).errors.root?.server?.message;
    return message ? <Banner tone="error" message={message} style={style} /> : null;
}
