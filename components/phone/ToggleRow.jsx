import { playSelectionHaptic } from '../../services/haptics';
import ListRow from './ListRow';
import ToggleTrack from './ToggleTrack';

/** A ListRow that is a switch as a whole. */
export default function ToggleRow({ label, value, onChange, ...rowProps }) {
    function handlePress() {
        playSelectionHaptic();
        onChange(!value);
    }

    return (
        <ListRow
            role="switch"
            aria-checked={value}
            title={label}
            trailing={<ToggleTrack isOn={value} />}
            onPress={handlePress}
            {...rowProps}
        />
    );
}
