function readHeaders(request) {
    const lines = request.getAllResponseHeaders().matchAll(/^(.+?): (.*)$/gm);
    return Object.fromEntries([...lines].map(([, name, value]) => [name, value]));
}

/** The browser preview's `uploadFile`. XMLHttpRequest is the only browser API that reports upload progress. */
export async function uploadFileWithXhr({ url, headers, fileUri, fields, onProgress, signal }) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', await (await fetch(fileUri, { signal })).blob(), 'photo.jpg');

    return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open('POST', url);
        Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
        request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
        request.onload = () =>
            resolve({
                status: request.status,
                body: request.responseText,
                headers: readHeaders(request),
            });
        request.onerror = request.onabort = () => reject(new TypeError(`The upload to ${url} did not complete.`));
        signal.addEventListener('abort', () => request.abort());
        request.send(body);
    });
}
