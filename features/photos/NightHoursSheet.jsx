import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { number, object, ref } from 'yup';

import FormField from '../../components/phone/FormField';
import FormSheet from '../../components/phone/FormSheet';
import ListGroup from '../../components/phone/ListGroup';
import ThemedText from '../../components/phone/ThemedText';
import TimeField from '../../components/phone/TimeField';
import ToggleRow from '../../components/phone/ToggleRow';
import { COLORS } from '../../constants/theme';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useUpdateHousehold } from '../../hooks/useUpdateHousehold';
import { parseTimeOfDay, serializeTimeOfDay } from '../../utils/timeOfDay';

const SCHEMA = object({
    night_ends_at: number().when('night_hours_enabled', {
        is: true,
        then: (schema) => schema.notOneOf([ref('night_starts_at')], 'Choose a different time from the start.'),
    }),
});

export default function NightHoursSheet({ household, onClose }) {
    const updateHousehold = useUpdateHousehold({ onError: undefined });
    const form = useForm({
        resolver: yupResolver(SCHEMA),
        defaultValues: {
            night_hours_enabled: household.night_hours_enabled,
            night_starts_at: parseTimeOfDay(household.night_starts_at),
            night_ends_at: parseTimeOfDay(household.night_ends_at),
        },
    });
    const { control } = form;
    const isEnabled = useWatch({ control, name: 'night_hours_enabled' });

    const handleSubmit = useFormSubmit(form, async (values) => {
        const times = {
            night_starts_at: serializeTimeOfDay(values.night_starts_at),
            night_ends_at: serializeTimeOfDay(values.night_ends_at),
        };
        await updateHousehold.mutateAsync({ night_hours_enabled: isEnabled, ...(isEnabled && times) });
        onClose();
    });

    return (
        <FormSheet title="Night hours" control={control} onSubmit={handleSubmit} onClose={onClose}>
            <ThemedText color={COLORS.textSecondary}>
                At night the idle TV shows only a dim clock, with no photos.
            </ThemedText>
            <ListGroup>
                <FormField
                    as={ToggleRow}
                    control={control}
                    name="night_hours_enabled"
                    label="Dim the TV at night"
                    isLabelHidden
                />
            </ListGroup>
            {isEnabled && (
                <>
                    <FormField as={TimeField} control={control} name="night_starts_at" label="From" />
                    <FormField as={TimeField} control={control} name="night_ends_at" label="Until" />
                </>
            )}
        </FormSheet>
    );
}
