import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { files } from '../../../src/device/files';

const { fs } = BlobUtil;
const FILE = {
    uri: 'file:///tmp/sick%20note.pdf',
    name: 'sick note.pdf',
    mime: 'application/pdf',
    sizeBytes: 9,
};
const REQUEST = { url: 'https://hr.example.com/files', headers: { Authorization: 'Bearer token' } };

const mockResponse = (status, body = '{}') => {
    const response = { info: () => ({ status }), json: () => JSON.parse(body) };
    const task = Object.assign(Promise.resolve(response), { uploadProgress: jest.fn(() => task) });
    BlobUtil.fetch.mockReturnValue(task);
    return task;
};

const uploadFile = options => files.upload({ ...REQUEST, file: FILE, fields: {}, ...options });
const downloadFile = () => files.download({ ...REQUEST, name: 'Slip gaji.pdf' });
const getUploadedParts = () => BlobUtil.fetch.mock.lastCall[3];
const getCopyPath = () => fs.cp.mock.lastCall[1];

beforeEach(() => {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', 'ios');
    Object.assign(fs.dirs, { DocumentDir: '/container-1/Documents', CacheDir: '/cache' });
    fs.exists.mockResolvedValue(true);
    fs.cp.mockResolvedValue(true);
    BlobUtil.config.mockReturnValue({ fetch: BlobUtil.fetch });
    mockResponse(200);
});

describe('keep', () => {
    test('copies the file into the document directory', async () => {
        await files.keep(FILE);
        expect(fs.cp).toHaveBeenCalledWith(
            '/tmp/sick note.pdf',
            expect.stringContaining('/container-1/Documents/kept/'),
        );
    });

    test('creates its directory on first use', async () => {
        fs.exists.mockResolvedValue(false);
        await files.keep(FILE);
        expect(fs.mkdir).toHaveBeenCalledWith('/container-1/Documents/kept');
    });

    test('excludes the copy from iCloud backup', async () => {
        await files.keep(FILE);
        expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(getCopyPath());
    });

    test('makes no iOS call on Android', async () => {
        jest.replaceProperty(Platform, 'OS', 'android');
        await files.keep(FILE);
        expect(BlobUtil.ios.excludeFromBackupKey).not.toHaveBeenCalled();
    });

    test("returns a file that can be uploaded after the app's container has moved", async () => {
        const keptFile = await files.keep(FILE);
        fs.dirs.DocumentDir = '/container-2/Documents';
        await uploadFile({ file: keptFile });
        const expectedPath = getCopyPath().replace('container-1', 'container-2');
        expect(getUploadedParts()[0].data).toBe(BlobUtil.wrap(expectedPath));
    });

    test('fails with file_unreadable when the copy fails', async () => {
        fs.cp.mockRejectedValue(new Error('ENOENT'));
        await expect(files.keep(FILE)).rejects.toMatchObject({ code: 'file_unreadable' });
    });
});

describe('discard', () => {
    test('deletes the kept copy', async () => {
        await files.discard(await files.keep(FILE));
        expect(fs.unlink).toHaveBeenCalledWith(getCopyPath());
    });

    test('skips a missing file, which Android fails to unlink', async () => {
        fs.exists.mockResolvedValue(false);
        await files.discard(FILE);
        expect(fs.unlink).not.toHaveBeenCalled();
    });
});

describe('upload', () => {
    test('posts a multipart form with the text fields before the file', async () => {
        await uploadFile({ fields: { year: 2027 } });
        expect(BlobUtil.fetch).toHaveBeenCalledWith(
            'POST',
            REQUEST.url,
            { ...REQUEST.headers, 'Content-Type': 'multipart/form-data' },
            [
                { name: 'year', data: '2027' },
                {
                    name: 'file',
                    filename: FILE.name,
                    type: FILE.mime,
                    data: BlobUtil.wrap('/tmp/sick note.pdf'),
                },
            ],
        );
    });

    test("replaces characters that would break the part's header", async () => {
        await uploadFile({ file: { ...FILE, name: 'a"b\n.pdf' } });
        expect(getUploadedParts()[0].filename).toBe('a_b_.pdf');
    });

    test('reports progress as a fraction', async () => {
        const task = mockResponse(201);
        const onProgress = jest.fn();
        await uploadFile({ onProgress });
        const [reportBytes] = task.uploadProgress.mock.lastCall;
        reportBytes(50, 200);
        expect(onProgress).toHaveBeenCalledWith(0.25);
    });

    test('returns the status and the parsed body', async () => {
        mockResponse(201, '{"id":"file-1"}');
        expect(await uploadFile()).toEqual({ status: 201, data: { id: 'file-1' } });
    });

    test("returns only the status of a proxy's error page", async () => {
        mockResponse(413, '<html>');
        expect(await uploadFile()).toEqual({ status: 413 });
    });

    test('fails with file_unreadable when the file is gone', async () => {
        fs.exists.mockResolvedValue(false);
        await expect(uploadFile()).rejects.toMatchObject({ code: 'file_unreadable' });
    });
});

describe('download', () => {
    test("sends the request's headers", async () => {
        await downloadFile();
        expect(BlobUtil.fetch).toHaveBeenCalledWith('GET', REQUEST.url, REQUEST.headers);
    });

    test('returns an encoded file URI in the cache directory', async () => {
        expect((await downloadFile()).uri).toMatch(/^file:\/\/\/cache\/downloads\/[\w-]+\/Slip%20gaji\.pdf$/);
    });

    test('keeps two files with the same name apart', async () => {
        expect((await downloadFile()).uri).not.toBe((await downloadFile()).uri);
    });

    test('returns the parsed body of an error reply', async () => {
        mockResponse(404, '{"code":"not_found"}');
        expect(await downloadFile()).toEqual({ status: 404, data: { code: 'not_found' } });
    });

    test('deletes the saved body of an error reply', async () => {
        mockResponse(404);
        await downloadFile();
        const [{ path }] = BlobUtil.config.mock.lastCall;
        expect(fs.unlink).toHaveBeenCalledWith(path.replace('/Slip gaji.pdf', ''));
    });
});

test('clearDownloads deletes the download directory', async () => {
    await files.clearDownloads();
    expect(fs.unlink.mock.calls).toEqual([['/cache/downloads']]);
});
