const KEY_BY_KEYBOARD_KEY = {
    ArrowUp: 'up',
    ArrowDown: 'down',
    ArrowLeft: 'left',
    ArrowRight: 'right',
    Enter: 'select',
    Escape: 'back',
    Backspace: 'back',
};

/** The remote of the browser preview: arrow keys, Enter for OK, and Escape or Backspace for Back. */
export function createKeyboardRemoteControl() {
    let focusedElement = null;

    function restoreFocus() {
        focusedElement?.focus({ preventScroll: true });
    }

    // A remote sends no repeated presses, but a browser clicks a focused button for each repeat of Enter.
    function handleKeyDown(event) {
        restoreFocus();
        if (event.repeat && event.key in KEY_BY_KEYBOARD_KEY) event.preventDefault();
    }

    return {
        requestFocus(element) {
            focusedElement = element;
            // Inside a frame, an unconditional focus() would take the keyboard from the page around it.
            if (window.top === window || document.hasFocus()) restoreFocus();
        },

        addKeyListener(listener) {
            const controller = new AbortController();
            // The capture phase is needed because react-native-web's Pressable stops the propagation of Enter.
            const options = { capture: true, signal: controller.signal };
            window.addEventListener('keydown', handleKeyDown, options);
            window.addEventListener('keyup', ({ key }) => listener(KEY_BY_KEYBOARD_KEY[key] ?? 'other'), options);
            return () => controller.abort();
        },

        // The browser has no default action for Back to replace.
        claimBackKey: () => () => {},
    };
}
