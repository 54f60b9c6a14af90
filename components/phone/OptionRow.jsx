import { useState } from 'react';

import ListRow from './ListRow';
import OptionSheet from './OptionSheet';

/** A ListRow that shows the label of the chosen option and opens an OptionSheet. */
export default function OptionRow({ label, message, options, value, onChange, ...rowProps }) {
    const [isOpen, setIsOpen] = useState(false);
    const valueLabel = options.find((option) => option.value === value)?.label;
    return (
        <>
            <ListRow title={label} value={valueLabel} onPress={() => setIsOpen(true)} {...rowProps} />
            {isOpen && (
                <OptionSheet
                    {...{ message, options, value }}
                    title={label}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
