export const NETWORK_ERROR_CODE = 'network_error';

/** A failed request. `code` is one of the API's error codes, or `network_error` when no answer came from the API. */
export class ApiError extends Error {
    constructor({ code, detail, fields, status = 0, retryAfterSeconds, cause }) {
        super(detail ?? code, { cause });
        this.name = 'ApiError';
        this.code = code;
        this.status = status;
        this.fields = fields;
        this.retryAfterSeconds = retryAfterSeconds;
    }

    /** Whether the same request can succeed later. */
    get isTransient() {
        return this.code === NETWORK_ERROR_CODE || this.status === 429 || this.status >= 500;
    }
}

/** Builds the error for a failed response. A `body` without the API's error shape came from a proxy or a portal. */
export function createResponseError({ status, body, retryAfter }) {
    if (typeof body?.code !== 'string' || typeof body.detail !== 'string') {
        return new ApiError({
            code: NETWORK_ERROR_CODE,
            detail: `Response with status ${status} is not from the API.`,
        });
    }
    return new ApiError({ ...body, status, retryAfterSeconds: retryAfter ? Number(retryAfter) : undefined });
}
