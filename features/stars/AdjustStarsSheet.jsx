import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';

import FormField from '../../components/phone/FormField';
import FormSheet from '../../components/phone/FormSheet';
import SegmentedControl from '../../components/phone/SegmentedControl';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useToast } from '../../hooks/useOverlay';
import { playSuccessHaptic } from '../../services/haptics';
import { noteSchema, starAmountSchema } from '../../utils/fieldSchemas';
import { formatCount } from '../../utils/formatCount';
import { generateId } from '../../utils/generateId';
import StarEntryFields from './StarEntryFields';
import { useAdjustStars } from './useLedger';

const SIGN_OPTIONS = [
    { value: 1, label: 'Give', icon: 'plus' },
    { value: -1, label: 'Take', icon: 'minus' },
];

const adjustmentSchema = object({ amount: starAmountSchema, note: noteSchema });

export default function AdjustStarsSheet({ member, onClose }) {
    const { showToast } = useToast();
    const adjustStars = useAdjustStars();
    const [entryId] = useState(generateId);
    const form = useForm({
        resolver: yupResolver(adjustmentSchema),
        defaultValues: { sign: 1, amount: '1', note: '' },
    });
    const { control } = form;
    const isGiving = useWatch({ control, name: 'sign' }) > 0;
    const balanceLabel = `${member.name} has ${formatCount(member.star_balance, 'star')}.`;

    const handleSubmit = useFormSubmit(form, async ({ sign, amount, note }) => {
        const entry = await adjustStars.mutateAsync({ id: entryId, member_id: member.id, delta: sign * amount, note });
        const starsLabel = formatCount(Math.abs(entry.delta), 'star');
        playSuccessHaptic();
        showToast(entry.delta > 0 ? `Gave ${member.name} ${starsLabel}` : `Took ${starsLabel} from ${member.name}`);
        onClose();
    });

    return (
        <FormSheet
            title="Give or take stars"
            submitLabel={isGiving ? 'Give stars' : 'Take stars'}
            {...{ control, onClose }}
            onSubmit={handleSubmit}
        >
            <FormField
                as={SegmentedControl}
                control={control}
                name="sign"
                label="Give or take"
                isLabelHidden
                options={SIGN_OPTIONS}
            />
            <StarEntryFields
                form={form}
                amountHint={isGiving ? balanceLabel : `${balanceLabel} The balance stops at 0.`}
                notePlaceholder={isGiving ? 'Helped with the shopping' : 'Ticked by mistake'}
                onSubmit={handleSubmit}
            />
        </FormSheet>
    );
}
