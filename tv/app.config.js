const { version } = require('../package.json');

const BACKGROUND_COLOR = '#09091A';

const getImagePath = (name) => `${__dirname}/../assets/images/${name}.png`;

module.exports = {
    name: 'Starnest',
    slug: 'starnest-tv',
    version,
    platforms: ['ios', 'android'],
    orientation: 'landscape',
    icon: getImagePath('icon'),
    ios: { bundleIdentifier: 'app.starnest.tv', config: { usesNonExemptEncryption: false } },
    android: {
        package: 'app.starnest.tv',
        allowBackup: false,
        backgroundColor: BACKGROUND_COLOR,
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.VIBRATE',
        ],
    },
    plugins: [
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-splash-screen',
            { image: getImagePath('splash-icon'), imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
        ],
        [
            '@react-native-tvos/config-tv',
            {
                isTV: true,
                androidTVRequired: true,
                tvosDeploymentTarget: '16.4',
                androidTVBanner: getImagePath('android-tv-banner'),
                androidTVIcon: getImagePath('android-tv-icon'),
                appleTVImages: {
                    icon: getImagePath('tvos-icon'),
                    iconSmall: getImagePath('tvos-icon-small'),
                    iconSmall2x: getImagePath('tvos-icon-small-2x'),
                    topShelf: getImagePath('tvos-top-shelf'),
                    topShelf2x: getImagePath('tvos-top-shelf-2x'),
                    topShelfWide: getImagePath('tvos-top-shelf-wide'),
                    topShelfWide2x: getImagePath('tvos-top-shelf-wide-2x'),
                },
            },
        ],
    ],
};
