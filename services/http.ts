/** The one way in which the app reaches the network. */
import axios from 'axios';

const REQUEST_TIMEOUT_MS = 8000;

interface RequestOptions {
    params: Record<string, string>;
    headers?: Record<string, string>;
    timeoutMs?: number;
}

/** The body of a 2xx reply, still to be validated. Any other outcome rejects. */
export async function getJson(
    url: string,
    { params, headers, timeoutMs = REQUEST_TIMEOUT_MS }: RequestOptions,
): Promise<unknown> {
    return (await axios.get<unknown>(url, { params, headers, timeout: timeoutMs })).data;
}
