import FormTextField from '../../components/phone/FormTextField';
import { NEW_PASSWORD_HINT } from './authSchemas';

/** With `isNew`, the system offers to generate the password instead of filling in a saved one. */
export default function PasswordField({ isNew, ...props }) {
    return (
        <FormTextField
            icon="lock"
            isPassword
            autoComplete={isNew ? 'new-password' : 'current-password'}
            hint={isNew ? NEW_PASSWORD_HINT : undefined}
            enterKeyHint="go"
            {...props}
        />
    );
}
