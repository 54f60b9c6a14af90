import { BackHandler, DeviceEventEmitter, TVEventControl } from 'react-native';

import { createNativeRemoteControl } from './nativeRemoteControl';

jest.mock('react-native/src/private/specs_DEPRECATED/modules/NativeTVNavigationEventEmitter', () => ({
    __esModule: true,
    default: { addListener: jest.fn(), removeListeners: jest.fn() },
}));

const DOWN = 0;
const UP = 1;

let remoteControl;
let listener;
let removeListener;
let pressBack;

beforeEach(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
        pressBack = handler;
        return { remove: jest.fn() };
    });
    remoteControl = createNativeRemoteControl();
    listener = jest.fn();
    removeListener = remoteControl.addKeyListener(listener);
});

afterEach(() => removeListener());

function emitKeyEvent(eventType, eventKeyAction) {
    DeviceEventEmitter.emit('onHWKeyEvent', { eventType, eventKeyAction });
}

test.each([
    ['right', 'right'],
    ['swipeLeft', 'left'],
    ['playPause', 'other'],
])('the native event %s is the key %s', (eventType, key) => {
    emitKeyEvent(eventType, UP);
    expect(listener.mock.calls).toEqual([[key]]);
});

test('a held key is reported once', () => {
    emitKeyEvent('longDown', DOWN);
    emitKeyEvent('longDown', UP);
    expect(listener.mock.calls).toEqual([['down']]);
});

test('a focus change is not a key', () => {
    emitKeyEvent('focus', -1);
    expect(listener).not.toHaveBeenCalled();
});

test('an unclaimed Back is left to the system', () => {
    expect(pressBack()).toBe(false);
    expect(listener).not.toHaveBeenCalled();
});

test('a claimed Back reaches the listener', () => {
    remoteControl.claimBackKey();
    expect(pressBack()).toBe(true);
    expect(listener).toHaveBeenCalledWith('back');
});

test('the tvOS Menu key stays enabled until the last claim is released', () => {
    const disableMenuKey = jest.spyOn(TVEventControl, 'disableTVMenuKey');
    const [releaseFirst, releaseSecond] = [remoteControl.claimBackKey(), remoteControl.claimBackKey()];
    releaseFirst();
    expect(disableMenuKey).not.toHaveBeenCalled();
    releaseSecond();
    expect(disableMenuKey).toHaveBeenCalledTimes(1);
});
