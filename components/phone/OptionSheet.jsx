import { COLORS } from '../../constants/theme';
import { playSelectionHaptic } from '../../services/haptics';
import CheckMark from './CheckMark';
import ListGroup from './ListGroup';
import ListRow from './ListRow';
import Sheet from './Sheet';
import ThemedText from './ThemedText';

/**
 * A list of `options`: `{ value, label }` with any ListRow props. With `value` it is a radio list, and without it
 * a menu. A press awaits `onSelect(value)` and then closes, so that a confirmation opens in this sheet's modal.
 */
export default function OptionSheet({ title, message, options, value, onSelect, onClose }) {
    async function handleSelect(optionValue) {
        playSelectionHaptic();
        await onSelect(optionValue);
        onClose();
    }

    function getRadioProps(optionValue) {
        const isChecked = optionValue === value;
        return { role: 'radio', 'aria-checked': isChecked, trailing: <CheckMark isChecked={isChecked} size={24} /> };
    }

    return (
        <Sheet title={title} onClose={onClose}>
            {Boolean(message) && <ThemedText color={COLORS.textSecondary}>{message}</ThemedText>}
            <ListGroup>
                {options.map(({ value: optionValue, label, ...rowProps }) => (
                    <ListRow
                        key={String(optionValue)}
                        title={label}
                        trailing={null}
                        onPress={() => handleSelect(optionValue)}
                        {...(value !== undefined && getRadioProps(optionValue))}
                        {...rowProps}
                    />
                ))}
            </ListGroup>
        </Sheet>
    );
}
