import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));
// The router's testing library swaps Reanimated for this module, which lacks what the sortable lists use.
jest.mock('react-native-reanimated/mock', () => {
    const reanimated = jest.requireActual('react-native-reanimated');
    // The mocked ScrollView has no native view to observe.
    const useScrollOffset = () => ({ value: 0 });
    return {
        __esModule: true,
        ...reanimated,
        default: { ...reanimated.default },
        useScrollOffset,
        useScrollViewOffset: useScrollOffset,
    };
});

// The preset's jest.fn() would record each of the scheduler's calls, which take a tenth of a screen test's time.
performance.now = Date.now;
