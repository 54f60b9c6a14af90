import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { nameSchema } from '../../utils/fieldSchemas';
import FormSheet from './FormSheet';
import FormTextField from './FormTextField';

const renameSchema = object({ name: nameSchema });

/** Edits `name`, and closes when the promise of `onRename(name)` resolves. `children` go below the field. */
export default function RenameSheet({ title, name, autoFocus = true, onRename, onClose, children }) {
    const form = useForm({ resolver: yupResolver(renameSchema), defaultValues: { name } });
    const handleSubmit = useFormSubmit(form, async (values) => {
        await onRename(values.name);
        onClose();
    });
    return (
        <FormSheet title={title} control={form.control} onSubmit={handleSubmit} onClose={onClose}>
            <FormTextField
                control={form.control}
                name="name"
                label="Name"
                autoFocus={autoFocus}
                returnKeyType="done"
                onSubmitEditing={handleSubmit}
            />
            {children}
        </FormSheet>
    );
}
