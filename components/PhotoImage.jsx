import { Image } from 'expo-image';
import { useMemo } from 'react';

import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';

/** A household photo, loaded with the session's token and cached on disk. `variant` is 'file' or 'thumbnail'. */
export default function PhotoImage({ photoId, variant = 'file', ...imageProps }) {
    const { apiUrl } = useServices();
    const { token } = useSession();
    const source = useMemo(
        () => ({ uri: `${apiUrl}/photos/${photoId}/${variant}`, headers: { Authorization: `Bearer ${token}` } }),
        [apiUrl, photoId, variant, token],
    );

    return token ? <Image source={source} cachePolicy="disk" {...imageProps} /> : null;
}
