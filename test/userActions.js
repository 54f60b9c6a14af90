import { fireEvent, screen } from '@testing-library/react-native';

import { flushRequests } from './timers';

/** Presses the control with the accessible `name`, and lets the requests that it starts finish. */
export async function pressControl(name, role = 'button') {
    fireEvent.press(screen.getByRole(role, { name }));
    await flushRequests();
}

/** Replaces the text of the input with the accessible `label`. */
export async function typeInField(label, text) {
    const input = screen.getAllByLabelText(label).findLast((element) => element.type === 'TextInput');
    fireEvent.changeText(input, text);
    await flushRequests();
}
