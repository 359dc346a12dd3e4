import { once } from 'node:events';
import { request as createRequest } from 'node:http';

/** Resolves to the {headers, bytes} of a multipart body that holds `fileBytes`. */
export const encodeUpload = async fileBytes => {
    const form = new FormData();
    form.append('file', new Blob([fileBytes]), 'upload');
    const encodedForm = new Response(form);
    return {
        headers: Object.fromEntries(encodedForm.headers),
        bytes: Buffer.from(await encodedForm.arrayBuffer()),
    };
};

/**
 * Sends a POST without the last byte of its body. Resolves to {status, finish, abort}, where `status` is a
 * promise of the reply's status and `finish` sends the last byte.
 */
export const startPartialRequest = async (client, path, { headers, bytes }) => {
    const request = createRequest(client.baseUrl + path, {
        method: 'POST',
        headers: { Authorization: `Bearer ${client.token}`, Expect: '100-continue', ...headers },
    });
    const status = new Promise(resolve =>
        request.once('response', response => resolve(response.resume().statusCode)),
    );
    // Node sends "100 Continue" as it hands the request to the application.
    await once(request, 'continue');
    request.write(bytes.subarray(0, -1));
    return {
        status,
        finish: () => request.end(bytes.subarray(-1)),
        // destroy() emits a "socket hang up" error.
        abort: () => request.on('error', () => {}).destroy(),
    };
};
