import { NOW } from './factories';

export function buildPhotos(count, { prefix = 'photo', ...overrides } = {}) {
    return Array.from({ length: count }, (_, index) => ({
        id: `${prefix}-${index}`,
        width: 1920,
        height: 1080,
        created_at: NOW,
        ...overrides,
    }));
}
