import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import FormSheet from '../../../components/phone/FormSheet';
import FormTextField from '../../../components/phone/FormTextField';
import { PRESET_COLORS } from '../../../constants/theme';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useToast } from '../../../hooks/useOverlay';
import { nameSchema } from '../../../utils/fieldSchemas';
import { findUnusedValue } from '../../../utils/findUnusedValue';
import { generateId } from '../../../utils/generateId';
import { CALENDAR_FETCH_TIMEOUT_MS, useCalendarMutation, useCalendars } from '../useCalendars';
import CalendarFields from './CalendarFields';

const feedSchema = object({
    url: string()
        .trim()
        .matches(/^(webcals?|https?):\/\/\S+$/i, 'Enter a link that starts with webcal:// or https://.'),
    name: nameSchema,
});

// Members take the presets from the start, so calendars take them from the end.
const CALENDAR_COLORS = [...PRESET_COLORS].reverse();

export default function AddFeedSheet({ onClose }) {
    const [id] = useState(generateId);
    const { showToast } = useToast();
    const usedColors = useCalendars().data?.map((link) => link.color) ?? [];
    const form = useForm({
        resolver: yupResolver(feedSchema),
        defaultValues: { url: '', name: '', color: findUnusedValue(CALENDAR_COLORS, usedColors), member_id: null },
    });
    const addFeed = useCalendarMutation((api, body) =>
        api.POST('/calendars/feeds', { body, timeoutMs: CALENDAR_FETCH_TIMEOUT_MS }),
    );
    const submitForm = useFormSubmit(form, async (values) => {
        await addFeed.mutateAsync({ id, ...values });
        onClose();
        showToast(`“${values.name}” added`);
    });

    return (
        <FormSheet
            title="Add a calendar link"
            submitLabel="Add calendar"
            control={form.control}
            onSubmit={submitForm}
            onClose={onClose}
        >
            <FormTextField
                control={form.control}
                name="url"
                label="Link"
                icon="link"
                placeholder="webcal://…"
                hint="In the calendar’s sharing settings, look for “Public calendar”, “Publish” or “Subscribe”."
                keyboardType="url"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('name')}
            />
            <CalendarFields control={form.control} />
        </FormSheet>
    );
}
