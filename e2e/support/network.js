const { API_URL } = require('./addresses');

/**
 * Routes the API traffic of `page` through a switch. Unlike Playwright's offline mode, the page itself still
 * reloads, as an installed app does. Call it before the first navigation.
 */
async function installNetworkSwitch(page) {
    const sockets = new Set();
    const abortRequest = (route) => route.abort('internetdisconnected');
    let isConnected = true;

    await page.routeWebSocket(/\/ws$/, (socket) => {
        if (!isConnected) return socket.close();
        sockets.add(socket);
        return socket.connectToServer();
    });

    return {
        async disconnect() {
            isConnected = false;
            await page.route(`${API_URL}/**`, abortRequest);
            await Promise.all([...sockets].map((socket) => socket.close()));
            sockets.clear();
        },
        async reconnect() {
            isConnected = true;
            await page.unroute(`${API_URL}/**`, abortRequest);
        },
    };
}

module.exports = { installNetworkSwitch };
