import { act, fireEvent, screen } from '@testing-library/react-native';

const keyListeners = new Set();

export function createFakeRemoteControl() {
    return {
        requestFocus: jest.fn(),
        claimBackKey: () => () => {},
        addKeyListener(listener) {
            keyListeners.add(listener);
            return () => keyListeners.delete(listener);
        },
    };
}

/** Returns the one control that the platform's focus engine can focus, or undefined when the screen has none. */
export function getFocusedControl() {
    const controls = screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && node.props.focusable);
    if (controls.length > 1) throw new Error(`Expected at most one focusable control, found ${controls.length}.`);
    return controls[0];
}

/** Presses and releases each of `keys` in the order of a TV: OK reaches the focused control, then the key listeners. */
export async function pressKey(...keys) {
    for (const key of keys) {
        await act(async () => {
            const control = key === 'select' && getFocusedControl();
            if (control) fireEvent.press(control);
            keyListeners.forEach((listener) => listener(key));
        });
    }
}
