import { StyleSheet } from 'react-native';

import { SIZES } from '../../constants/theme';
import Choice from './Choice';
import ToggleTrack from './ToggleTrack';

export default function Toggle({ label, value, onChange, isDisabled }) {
    return (
        <Choice
            role="switch"
            label={label}
            isSelected={value}
            isDisabled={isDisabled}
            onPress={() => onChange(!value)}
            style={styles.target}
        >
            <ToggleTrack isOn={value} />
        </Choice>
    );
}

const styles = StyleSheet.create({
    target: { justifyContent: 'center', minHeight: SIZES.touchTarget },
});
