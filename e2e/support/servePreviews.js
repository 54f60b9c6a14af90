// Serves the exported browser previews of phone and TV.
const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

const { ROOT_DIRECTORY } = require('../../scripts/environment');
const { PHONE_PORT, TV_PORT } = require('./addresses');

function servePreview(directory, port) {
    const handleRequest = sirv(path.join(ROOT_DIRECTORY, directory), { single: true, dotfiles: true, maxAge: 3600 });
    return http.createServer(handleRequest).listen(port, '127.0.0.1');
}

function servePreviews() {
    return [servePreview('dev/phone/dist', PHONE_PORT), servePreview('dev/tv/dist', TV_PORT)];
}

if (require.main === module) servePreviews();

module.exports = { servePreviews };
