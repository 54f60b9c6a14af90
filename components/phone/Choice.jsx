import { playSelectionHaptic } from '../../services/haptics';
import Touchable from './Touchable';

/** A Touchable with a checked state and a selection haptic. `role` is radio, checkbox or switch. */
export default function Choice({ role = 'radio', label, isSelected, onPress, ...touchableProps }) {
    function handlePress() {
        playSelectionHaptic();
        onPress();
    }

    return (
        <Touchable role={role} aria-label={label} aria-checked={isSelected} onPress={handlePress} {...touchableProps} />
    );
}
