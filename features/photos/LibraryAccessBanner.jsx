import { openSettings } from 'expo-linking';

import Banner from '../../components/phone/Banner';

const NOTICE_BY_ACCESS = {
    none: {
        tone: 'warning',
        message: 'Starnest can’t see your photos. Allow access in your phone’s settings to add some.',
    },
    limited: {
        tone: 'info',
        message: 'Starnest can see only the photos you picked. You can allow more in your phone’s settings.',
    },
};

export default function LibraryAccessBanner({ libraryAccess }) {
    const notice = NOTICE_BY_ACCESS[libraryAccess];
    return notice ? <Banner {...notice} actionLabel="Open settings" onAction={openSettings} /> : null;
}
