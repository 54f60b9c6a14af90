/** Leaves the preview for `url`. The redirect back reloads the preview, like a deep link that starts the app. */
export async function openBrowserAuthSession(url) {
    window.location.assign(url);
    return null;
}
