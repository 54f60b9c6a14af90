import { useState } from 'react';
import { useController } from 'react-hook-form';

import EmojiGrid from '../../components/phone/EmojiGrid';
import EmojiPickerSheet from '../../components/phone/EmojiPickerSheet';
import Field from '../../components/phone/Field';
import { SUGGESTED_AVATARS } from './memberForm';

/** The suggested avatars, with the whole catalogue behind "More". */
export default function AvatarPicker({ control, color }) {
    const { field, fieldState } = useController({ control, name: 'avatar' });
    const [isCatalogueOpen, setIsCatalogueOpen] = useState(false);
    const characters = SUGGESTED_AVATARS.includes(field.value)
        ? SUGGESTED_AVATARS
        : [...SUGGESTED_AVATARS.slice(0, -1), field.value];

    return (
        <Field
            label="Picture"
            actionLabel="More pictures"
            onAction={() => setIsCatalogueOpen(true)}
            error={fieldState.error?.message}
        >
            <EmojiGrid characters={characters} value={field.value} onChange={field.onChange} color={color} />
            {isCatalogueOpen && (
                <EmojiPickerSheet
                    value={field.value}
                    firstCategory="people"
                    onSelect={field.onChange}
                    onClose={() => setIsCatalogueOpen(false)}
                />
            )}
        </Field>
    );
}
