/** Returns a WebSocket class whose instances talk to the mock `server` and register in `server.sockets`. */
export function createMockSocketClass(server) {
    return class MockSocket {
        sentMessages = [];

        constructor() {
            Promise.resolve().then(() => (server.isReachable ? this.onopen?.() : this.onclose?.({ code: 1006 })));
        }

        send(text) {
            const message = JSON.parse(text);
            this.sentMessages.push(message);
            if (message.token) server.sockets.add(this);
            this.receive(message.token ? { version: server.snapshot.version } : { type: 'pong' });
        }

        receive(message) {
            if (!this.isSilent) this.onmessage?.({ data: JSON.stringify(message) });
        }

        close() {
            server.sockets.delete(this);
        }
    };
}
