import { useState } from 'react';

import DraftSheet from '../../components/phone/DraftSheet';
import ListRow from '../../components/phone/ListRow';
import SegmentedControl from '../../components/phone/SegmentedControl';
import Stepper from '../../components/phone/Stepper';
import ThemedText from '../../components/phone/ThemedText';
import { COLORS } from '../../constants/theme';

/** A setting that takes any whole number of `unit` from the first to the last of the ascending `presets`. */
export default function DurationRow({ title, message, icon, unit, presets, value, onChange }) {
    const [isOpen, setIsOpen] = useState(false);
    const formatValue = (amount) => `${amount} ${unit}`;
    const options = presets.map((preset) => ({ value: preset, label: formatValue(preset) }));

    function handleConfirm(draft) {
        setIsOpen(false);
        if (draft !== value) onChange(draft);
    }

    return (
        <>
            <ListRow title={title} icon={icon} value={formatValue(value)} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <DraftSheet title={title} value={value} onConfirm={handleConfirm} onCancel={() => setIsOpen(false)}>
                    {(draft, setDraft) => (
                        <>
                            <ThemedText color={COLORS.textSecondary}>{message}</ThemedText>
                            <Stepper
                                label="time"
                                value={draft}
                                min={presets[0]}
                                max={presets.at(-1)}
                                formatValue={formatValue}
                                onChange={setDraft}
                            />
                            <SegmentedControl label={title} options={options} value={draft} onChange={setDraft} />
                        </>
                    )}
                </DraftSheet>
            )}
        </>
    );
}
