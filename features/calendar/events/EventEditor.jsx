import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import Banner from '../../../components/phone/Banner';
import FormField from '../../../components/phone/FormField';
import FormScreen from '../../../components/phone/FormScreen';
import FormTextField from '../../../components/phone/FormTextField';
import MemberPicker from '../../../components/phone/MemberPicker';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useHouseholdTime } from '../../../hooks/useHouseholdTime';
import { useToast } from '../../../hooks/useOverlay';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { AGENDA_DAY_COUNT } from '../../../utils/agenda';
import { countDaysBetween } from '../../../utils/localTime';
import { eventSchema, toEventChanges, toEventFields } from './eventForm';
import RepeatFields from './RepeatFields';
import SpanFields from './SpanFields';
import { useSaveEvent } from './useEvents';

/** Edits a new event, the event `id`, or its one occurrence on `occurrenceDate`. */
export default function EventEditor({ id, occurrenceDate, initialValues, members }) {
    const today = useHouseholdTime((time) => time.date);
    const { showToast } = useToast();
    const form = useForm({ resolver: yupResolver(eventSchema), defaultValues: initialValues });
    const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);
    const saveEvent = useSaveEvent({ id, occurrenceDate });
    const submitForm = useFormSubmit(form, async (values, changedValues) => {
        const isUpdate = Boolean(id) && !occurrenceDate;
        await saveEvent.mutateAsync(isUpdate ? toEventChanges(values, changedValues) : toEventFields(values));
        leaveScreen();
        const isLater = countDaysBetween(today, values.start_date) >= AGENDA_DAY_COUNT;
        showToast(isLater ? 'Saved. It’s under “Later” in the calendar.' : 'Event saved');
    });

    return (
        <FormScreen title={id ? 'Edit event' : 'New event'} control={form.control} onSubmit={submitForm}>
            {Boolean(occurrenceDate) && <Banner message="Only this one changes. Its other repeats stay as they are." />}
            {initialValues.repeat !== 'never' && <Banner icon="repeat" message="Your changes apply to every repeat." />}
            <FormTextField
                control={form.control}
                name="title"
                label="Title"
                placeholder="Swimming lesson"
                autoFocus={!id}
                returnKeyType="done"
            />
            <FormField
                as={MemberPicker}
                control={form.control}
                name="member_id"
                label="For"
                members={members}
                noneLabel="Everyone"
            />
            <SpanFields form={form} />
            {!occurrenceDate && <RepeatFields form={form} />}
        </FormScreen>
    );
}
