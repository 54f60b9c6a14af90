import { render } from '@testing-library/react-native';

import TvApp from '../tv/TvApp';
import { startMockServer } from './mockServer';
import { createMemoryStorage, createTestServices } from './services';
import { flushRequests } from './timers';
import { createFakeRemoteControl } from './tvRemote';

/**
 * Renders the whole TV app against a mock server, on fake timers. `token: null` starts unpaired. To simulate a
 * restart, unmount `view` and pass `server` and `services` again. The other options are those of startMockServer().
 */
export async function renderTv({ token, services: overrides, server, ...serverOptions } = {}) {
    const mockServer = server ?? startMockServer(serverOptions);
    const services = createTestServices({
        token,
        queueStorage: createMemoryStorage(),
        remoteControl: createFakeRemoteControl(),
        ...overrides,
    });
    const view = render(<TvApp services={services} />);
    await flushRequests();
    return { server: mockServer, services, view };
}
