const { callApi } = require('./api');

function setWeatherAvailable(available) {
    return callApi('POST', '/dev/weather', { body: { available } });
}

module.exports = { setWeatherAvailable };
