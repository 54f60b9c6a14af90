import TextField from './TextField';

export default function SearchField({ label, ...textFieldProps }) {
    return (
        <TextField
            label={label}
            isLabelHidden
            placeholder={label}
            icon="search"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            {...textFieldProps}
        />
    );
}
