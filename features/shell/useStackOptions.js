import { useReducedMotion } from 'react-native-reanimated';

export function useStackOptions() {
    return { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' };
}
