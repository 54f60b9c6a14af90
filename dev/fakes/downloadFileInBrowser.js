/** Browser version of `services/shareRemoteFile.js`: saves the file through a download link. */
export async function downloadFileInBrowser({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
        throw new Error(`GET ${url} returned status ${response.status}.`);
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
}
