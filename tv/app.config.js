module.exports = {
    name: 'Starnest',
    slug: 'starnest-tv',
    platforms: ['ios', 'android'],
};
