import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import Button from './Button';
import FormError from './FormError';
import StackScreen from './StackScreen';

/** An editor for a react-hook-form `control`: Close, the title and Save in the bar, and the server error under it. */
export default function FormScreen({ control, onSubmit, submitLabel = 'Save', ...screenProps }) {
    const { isSubmitting } = useFormState({ control });
    return (
        <StackScreen
            navigation="close"
            action={<Button label={submitLabel} isCompact isLoading={isSubmitting} onPress={onSubmit} />}
            notice={<FormError control={control} style={styles.error} />}
            {...screenProps}
        />
    );
}

const styles = StyleSheet.create({
    error: { marginHorizontal: SPACING.screen, marginBottom: SPACING.md },
});
