require('../../scripts/environment');

const API_PORT = Number(process.env.E2E_PORT ?? 8200);
const PHONE_PORT = API_PORT + 1;
const TV_PORT = API_PORT + 2;

module.exports = {
    API_PORT,
    PHONE_PORT,
    TV_PORT,
    API_URL: `http://127.0.0.1:${API_PORT}`,
    PHONE_URL: `http://127.0.0.1:${PHONE_PORT}`,
    TV_URL: `http://127.0.0.1:${TV_PORT}`,
};
