// Serves the exported browser previews of phone and TV.
const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

const { ROOT_DIRECTORY } = require('../../scripts/environment');
const { PHONE_PORT, TV_PORT } = require('./addresses');

const PORT_BY_PREVIEW_NAME = { phone: PHONE_PORT, tv: TV_PORT };

function servePreview(previewName) {
    const directory = path.join(ROOT_DIRECTORY, 'dev', previewName, 'dist');
    const handleRequest = sirv(directory, { single: true, dotfiles: true, maxAge: 3600 });
    return http.createServer(handleRequest).listen(PORT_BY_PREVIEW_NAME[previewName], '127.0.0.1');
}

if (require.main === module) Object.keys(PORT_BY_PREVIEW_NAME).forEach(servePreview);

module.exports = { servePreview };
