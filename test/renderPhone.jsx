import { renderRouter } from 'expo-router/testing-library';

import DataProvider from '../components/DataProvider';
import { createFakeBilling } from '../dev/fakes/fakeBilling';
import { startMockServer } from './mockServer';
import { createTestServices } from './services';
import { flushRequests } from './timers';

/**
 * Renders the whole phone app at `path` against a mock server, on fake timers.
 * `token: null` starts signed out. The other options are those of startMockServer().
 */
export async function renderPhone({ path = '/', token, services: overrides, server, ...serverOptions } = {}) {
    const mockServer = server ?? startMockServer(serverOptions);
    const services = createTestServices({ token, billing: createFakeBilling(), ...overrides });
    const view = renderRouter('./app', {
        initialUrl: path,
        wrapper: ({ children }) => <DataProvider services={services}>{children}</DataProvider>,
    });
    await flushRequests();
    return { server: mockServer, services, view };
}
