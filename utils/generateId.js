import { randomUUID } from 'expo-crypto';

/** Returns the id for a create request. Keep it across retries: the server applies a repeated id once. */
export function generateId() {
    return randomUUID();
}
