import { object, string } from 'yup';

import { MIN_PASSWORD_LENGTH } from '../../constants/limits';

export const SIGN_IN_CODE_LENGTH = 6;
export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters.`;

export const emailRule = string().trim().required('Enter an email.').email('Enter a valid email.');
const newPasswordRule = string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

export const signInSchema = object({ email: emailRule, password: string().required('Enter your password.') });
export const signUpSchema = object({ email: emailRule, password: newPasswordRule });

export const signInCodeSchema = object({
    code: string().length(SIGN_IN_CODE_LENGTH, `Enter all ${SIGN_IN_CODE_LENGTH} characters.`),
});

export const newPasswordSchema = object({ new_password: newPasswordRule });
export const passwordChangeSchema = newPasswordSchema.shape({
    current_password: string().required('Enter your current password.'),
});
