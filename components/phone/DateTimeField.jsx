import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../hooks/useServices';
import SelectField from './SelectField';

/** Opens `services.DatePicker`. The picker's Date carries wall-clock fields only; its instant has no meaning. */
export default function DateTimeField({ label, text, icon, style, onChange, ...pickerProps }) {
    const { DatePicker } = useServices();
    const [isOpen, setIsOpen] = useState(false);

    function handleOpen() {
        Keyboard.dismiss();
        setIsOpen(true);
    }

    function handleConfirm(date) {
        setIsOpen(false);
        onChange(date);
    }

    return (
        <>
            <SelectField label={label} text={text} icon={icon} onPress={handleOpen} style={style} />
            {isOpen && (
                <DatePicker
                    title={label}
                    onConfirm={handleConfirm}
                    onCancel={() => setIsOpen(false)}
                    {...pickerProps}
                />
            )}
        </>
    );
}
