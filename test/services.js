import { API_URL } from './mockServer';

export function createMemoryStorage(initialItems = {}) {
    const items = new Map(Object.entries(initialItems));
    return {
        items,
        getItem: async (key) => items.get(key) ?? null,
        setItem: async (key, value) => void items.set(key, value),
        removeItem: async (key) => void items.delete(key),
    };
}

/** Returns the services that both apps need. Hand the same object to a second render to simulate a restart. */
export function createTestServices({ token = 'test-token', ...overrides } = {}) {
    return {
        apiUrl: API_URL,
        secureStorage: createMemoryStorage(token ? { 'starnest.token': token } : {}),
        cacheStorage: createMemoryStorage(),
        ...overrides,
    };
}
