require('../scripts/environment');

/** Derives the Expo config of a dev entry from a production one: it adds the browser preview and the server's port. */
function createDevConfig(productionConfig) {
    return {
        ...productionConfig,
        platforms: [...productionConfig.platforms, 'web'],
        web: { favicon: productionConfig.icon },
        extra: { apiPort: process.env.PORT ?? '8000' },
    };
}

module.exports = { createDevConfig };
