import { useContext, useEffect, useRef } from 'react';
import { Pressable } from 'react-native';

import { COLORS } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { applyOpacity } from '../../utils/color';
import { RemoteInputContext } from '../remote/useRemote';
import { scaleLength } from '../scale';

const NO_PARALLAX = { enabled: false };

function createFocusStyle(ringColor) {
    return {
        backgroundColor: COLORS.lightSurface,
        boxShadow: `0 0 0 ${scaleLength(5)}px ${ringColor}, 0 0 ${scaleLength(44)}px ${applyOpacity(ringColor, 0.4)}`,
        outlineWidth: 0,
        outlineStyle: 'solid',
        transform: [{ scale: 1.05 }],
    };
}

/**
 * A control for the remote. The screen decides which one `isFocused`, and only that one is focusable natively, so the
 * platform's geometric focus search has no other candidate and the same rules hold on Android TV and tvOS.
 * `onPress` receives the control's view.
 */
export default function Focusable({ isFocused, ringColor = COLORS.accentText, onPress, style, ...props }) {
    const { remoteControl } = useServices();
    const remoteInput = useContext(RemoteInputContext);
    const viewRef = useRef(null);

    useEffect(() => {
        if (isFocused) remoteControl.requestFocus(viewRef.current);
    }, [isFocused, remoteControl]);

    // The platform drops the focus when it moves the view within its parent, as after a reorder of the tasks.
    function handleBlur() {
        if (isFocused && viewRef.current) remoteControl.requestFocus(viewRef.current);
    }

    function handlePress() {
        if (remoteInput.isSelectAllowed()) onPress(viewRef.current);
    }

    return (
        <Pressable
            ref={viewRef}
            role="button"
            focusable={isFocused}
            tvParallaxProperties={NO_PARALLAX}
            onBlur={handleBlur}
            onPress={handlePress}
            style={[style, isFocused && createFocusStyle(ringColor)]}
            {...props}
        />
    );
}
