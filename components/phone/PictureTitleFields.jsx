import { StyleSheet, View } from 'react-native';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { SPACING } from '../../constants/theme';
import { suggestEmoji } from '../../utils/emoji';
import EmojiField from './EmojiField';
import Field from './Field';
import FormTextField from './FormTextField';

/** Edits the form fields `icon` and `title`. While `icon` is `defaultIcon` or a suggestion, typing suggests one. */
export default function PictureTitleFields({ control, defaultIcon, firstCategory, label, ...textFieldProps }) {
    const { field } = useController({ control, name: 'icon' });
    const [isIconChosen, setIsIconChosen] = useState(field.value !== defaultIcon);

    function handleChangeIcon(icon) {
        setIsIconChosen(true);
        field.onChange(icon);
    }

    function handleChangeTitle(title) {
        if (!isIconChosen) field.onChange(suggestEmoji(title) ?? defaultIcon);
    }

    return (
        <Field label={label}>
            <View style={styles.row}>
                <EmojiField value={field.value} onChange={handleChangeIcon} firstCategory={firstCategory} />
                <FormTextField
                    control={control}
                    name="title"
                    label={label}
                    isLabelHidden
                    onChangeText={handleChangeTitle}
                    style={styles.title}
                    {...textFieldProps}
                />
            </View>
        </Field>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
    title: { flex: 1 },
});
