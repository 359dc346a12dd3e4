const ACCEPTED_TYPES = { document: '.pdf,.jpg,.jpeg,.png', spreadsheet: '.csv,.tsv,.txt,.xlsx' };
const KEPT_FILES_CACHE = 'rekan-kept-files';

const pickWithInput = accept =>
    new Promise(resolve => {
        const input = Object.assign(document.createElement('input'), { type: 'file', accept });
        input.oncancel = () => resolve(null);
        input.onchange = () => {
            const [file] = input.files;
            resolve({
                uri: URL.createObjectURL(file),
                name: file.name,
                mime: file.type,
                sizeBytes: file.size,
            });
        };
        input.click();
    });

export const pickers = {
    pickFile: kind => pickWithInput(ACCEPTED_TYPES[kind]),
    pickPhoto: () => pickWithInput('image/jpeg,image/png'),
};

const readBlob = async ({ uri }) => ((await caches.match(uri)) ?? (await fetch(uri))).blob();

const sendForm = (form, { url, headers, onProgress }) =>
    new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open('POST', url);
        request.responseType = 'json';
        Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
        request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
        request.onload = () => resolve({ status: request.status, data: request.response });
        request.onerror = reject;
        request.send(form);
    });

const downloadUris = [];

export const files = {
    async keep(file) {
        const uri = `/kept-files/${crypto.randomUUID()}`;
        await (await caches.open(KEPT_FILES_CACHE)).put(uri, new Response(await readBlob(file)));
        return { ...file, uri };
    },
    discard: async file => (await caches.open(KEPT_FILES_CACHE)).delete(file.uri),
    async upload({ file, fields, ...request }) {
        const form = new FormData();
        Object.entries(fields).forEach(([name, value]) => form.append(name, value));
        form.append('file', await readBlob(file), file.name);
        return sendForm(form, request);
    },
    async download({ url, headers }) {
        const response = await fetch(url, { headers });
        if (!response.ok) {
            return { status: response.status, data: await response.json() };
        }
        downloadUris.push(URL.createObjectURL(await response.blob()));
        return { status: response.status, uri: downloadUris.at(-1) };
    },
    clearDownloads: async () => downloadUris.splice(0).forEach(uri => URL.revokeObjectURL(uri)),
};

export const shareFile = async ({ uri, name }) =>
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();

export const PdfViewer = ({ uri, name }) => (
    <iframe src={`${uri}#toolbar=0&view=FitH`} title={name} className="pdf-frame" />
);
