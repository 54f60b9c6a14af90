import FormTextField from '../../components/phone/FormTextField';

export default function EmailField(props) {
    return (
        <FormTextField
            name="email"
            label="Email"
            icon="mail"
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            {...props}
        />
    );
}
