module.exports = {
    name: 'Starnest',
    slug: 'starnest',
    scheme: 'starnest',
    platforms: ['ios', 'android'],
};
