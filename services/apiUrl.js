/** Returns the server's address, which Expo compiles into the bundle from EXPO_PUBLIC_API_URL. */
export function getApiUrl() {
    const apiUrl = process.env.EXPO_PUBLIC_API_URL;
    if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');
    return apiUrl.replace(/\/+$/, '');
}
