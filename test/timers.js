import { act } from '@testing-library/react-native';

/** Advances the fake clock by `durationMs`, and lets requests and renders finish on the way. */
export async function advanceTime(durationMs = 50) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets a chain of requests finish in which each one starts only after the render that the previous one caused. */
export async function flushRequests() {
    for (let step = 0; step < 5; step += 1) await advanceTime(10);
}
