import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import Button from '../../../components/phone/Button';
import FormField from '../../../components/phone/FormField';
import FormSheet from '../../../components/phone/FormSheet';
import ListGroup from '../../../components/phone/ListGroup';
import ToggleRow from '../../../components/phone/ToggleRow';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useConfirm, useToast } from '../../../hooks/useOverlay';
import { nameSchema } from '../../../utils/fieldSchemas';
import { useCalendarMutation, useUpdateCalendar } from '../useCalendars';
import CalendarFields from './CalendarFields';

const calendarSchema = object({ name: nameSchema });

/** `isLastOfAccount` is true when removing `link` also disconnects its Google account. */
export default function EditCalendarSheet({ link, isLastOfAccount, onClose }) {
    const { id, name, color, member_id, hides_private_titles } = link;
    const confirm = useConfirm();
    const { showErrorToast } = useToast();
    const form = useForm({
        resolver: yupResolver(calendarSchema),
        defaultValues: { name, color, member_id, hides_private_titles },
    });
    const updateCalendar = useUpdateCalendar(id);
    const removeCalendar = useCalendarMutation((api) => api.DELETE('/calendars/{id}', { params: { path: { id } } }), {
        onError: showErrorToast,
    });
    const submitForm = useFormSubmit(form, async (values, changedValues) => {
        await updateCalendar.mutateAsync(changedValues);
        onClose();
    });

    async function handleRemove() {
        const consequence = isLastOfAccount
            ? 'It’s the last calendar from this Google account, so the account is disconnected too.'
            : 'The calendar itself isn’t changed.';
        const isConfirmed = await confirm({
            title: `Remove “${name}”?`,
            message: `Its events leave Starnest and the TV. ${consequence}`,
            confirmLabel: 'Remove',
            isDestructive: true,
        });
        if (isConfirmed) removeCalendar.mutate(undefined, { onSuccess: onClose });
    }

    return (
        <FormSheet title="Edit calendar" control={form.control} onSubmit={submitForm} onClose={onClose}>
            <CalendarFields control={form.control} />
            <ListGroup>
                <FormField
                    as={ToggleRow}
                    control={form.control}
                    name="hides_private_titles"
                    label="Hide private events’ names"
                    subtitle="They show as “Busy”"
                    isLabelHidden
                />
            </ListGroup>
            {(link.enabled || link.source === 'feed') && (
                <Button
                    label="Remove calendar"
                    variant="destructive"
                    icon="trash-2"
                    isCompact
                    isLoading={removeCalendar.isPending}
                    onPress={handleRemove}
                />
            )}
        </FormSheet>
    );
}
