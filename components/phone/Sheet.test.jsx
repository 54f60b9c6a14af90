import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { pressControl } from '../../test/userActions';
import OverlayProvider from './OverlayProvider';
import Sheet from './Sheet';

async function renderDiscardQuestion() {
    const onClose = jest.fn();
    render(
        <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
            <OverlayProvider>
                <Sheet title="New task" isDirty onClose={onClose}>
                    <Text>Draft</Text>
                </Sheet>
            </OverlayProvider>
        </SafeAreaInsetsContext>,
    );
    await pressControl('Close');
    return onClose;
}

test('discarding a changed sheet closes it', async () => {
    const onClose = await renderDiscardQuestion();

    await pressControl('Discard');

    expect(onClose).toHaveBeenCalledTimes(1);
});

test('a confirmation shares the modal of the sheet under it', async () => {
    await renderDiscardQuestion();

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('screen readers skip a sheet under a confirmation', async () => {
    await renderDiscardQuestion();

    expect(screen.queryByText('Draft')).toBeNull();
});

test('Android Back cancels the confirmation and keeps the sheet', async () => {
    const onClose = await renderDiscardQuestion();

    await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByText('Draft')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
});
