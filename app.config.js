const { version } = require('./package.json');

const BACKGROUND_COLOR = '#09091A';

// Absolute, so that the dev entry can reuse this file from its own directory.
const getImagePath = (name) => `${__dirname}/assets/images/${name}.png`;

module.exports = {
    name: 'Starnest',
    slug: 'starnest',
    version,
    scheme: 'starnest',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: getImagePath('icon'),
    ios: {
        bundleIdentifier: 'app.starnest.phone',
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: 'app.starnest.phone',
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: getImagePath('adaptive-icon-foreground'),
            backgroundImage: getImagePath('adaptive-icon-background'),
            monochromeImage: getImagePath('adaptive-icon-monochrome'),
        },
        // The system photo picker needs no storage permission.
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    plugins: [
        'expo-router',
        'expo-localization',
        'expo-iap',
        'expo-web-browser',
        '@react-native-community/datetimepicker',
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-splash-screen',
            { image: getImagePath('splash-icon'), imageWidth: 96, backgroundColor: BACKGROUND_COLOR },
        ],
        [
            'expo-image-picker',
            {
                photosPermission: 'Starnest opens your library so that you can choose photos for your TV.',
                microphonePermission: false,
            },
        ],
        [
            'expo-camera',
            {
                cameraPermission: 'Starnest uses the camera only to scan the square on your TV.',
                microphonePermission: false,
                recordAudioAndroid: false,
            },
        ],
    ],
};
