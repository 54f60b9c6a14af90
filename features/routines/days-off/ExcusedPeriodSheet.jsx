import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import DateField from '../../../components/phone/DateField';
import FormField from '../../../components/phone/FormField';
import FormSheet from '../../../components/phone/FormSheet';
import FormTextField from '../../../components/phone/FormTextField';
import ListGroup from '../../../components/phone/ListGroup';
import MemberPicker from '../../../components/phone/MemberPicker';
import ThemedText from '../../../components/phone/ThemedText';
import ToggleRow from '../../../components/phone/ToggleRow';
import { MAX_EXCUSED_PERIODS } from '../../../constants/limits';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useHouseholdTime } from '../../../hooks/useHouseholdTime';
import { useToast } from '../../../hooks/useOverlay';
import { useSnapshot } from '../../../hooks/useSnapshot';
import { generateId } from '../../../utils/generateId';
import { getDefaultMemberIds } from '../memberSelection';
import { excusedPeriodSchema, getExcusableRange } from './excusedPeriodForm';
import { useCreateExcusedPeriod } from './useExcusedPeriodMutations';

export default function ExcusedPeriodSheet({ onClose }) {
    const { members, excused_periods } = useSnapshot();
    const today = useHouseholdTime((time) => time.date);
    const { showToast } = useToast();
    const createPeriod = useCreateExcusedPeriod();
    const [periodId] = useState(generateId);
    const form = useForm({
        resolver: yupResolver(excusedPeriodSchema),
        context: { today },
        defaultValues: {
            member_ids: getDefaultMemberIds(members),
            first_date: today,
            last_date: today,
            repeats_biweekly: false,
            note: '',
        },
    });
    const { control } = form;
    const firstDate = useWatch({ control, name: 'first_date' });
    const dateRange = getExcusableRange(today);

    function handleChangeFirstDate(date) {
        form.setValue('first_date', date, { shouldDirty: true, shouldValidate: true });
        if (form.getValues('last_date') < date) form.setValue('last_date', date, { shouldValidate: true });
    }

    const handleSubmit = useFormSubmit(form, async (values) => {
        if (excused_periods.length >= MAX_EXCUSED_PERIODS) {
            form.setError('root.server', {
                message: `A household has room for ${MAX_EXCUSED_PERIODS} sets of days off. Remove one first.`,
            });
            return;
        }
        await createPeriod.mutateAsync({ id: periodId, ...values });
        showToast('Days off saved. Streaks are safe.');
        onClose();
    });

    return (
        <FormSheet title="Days off" control={control} onSubmit={handleSubmit} onClose={onClose}>
            <ThemedText variant="detail">Nothing is due on a day off, and it never breaks a streak.</ThemedText>
            <FormField as={MemberPicker} control={control} name="member_ids" label="Who" isMultiple members={members} />
            <FormField
                as={DateField}
                control={control}
                name="first_date"
                label="First day"
                onChange={handleChangeFirstDate}
                {...dateRange}
            />
            <FormField
                as={DateField}
                control={control}
                name="last_date"
                label="Last day"
                {...dateRange}
                minimumDate={firstDate}
            />
            <ListGroup>
                <Controller
                    control={control}
                    name="repeats_biweekly"
                    rules={{ deps: 'last_date' }}
                    render={({ field }) => (
                        <ToggleRow
                            label="Repeat every other week"
                            subtitle="For a child who lives in two homes"
                            value={field.value}
                            onChange={field.onChange}
                        />
                    )}
                />
            </ListGroup>
            <FormTextField
                control={control}
                name="note"
                label="Note (optional)"
                placeholder="Half term"
                returnKeyType="done"
                onSubmitEditing={handleSubmit}
            />
        </FormSheet>
    );
}
