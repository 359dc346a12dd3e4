import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { pickFile } from '../../../src/device/filePicker';

const LOCAL_URI = 'file:///cache/1234/file';

const mockPickedFile = fields =>
    pick.mockResolvedValue([
        { uri: 'content://drive/1', name: 'Note.pdf', type: 'application/pdf', size: null, ...fields },
    ]);

beforeEach(() => {
    mockPickedFile();
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: LOCAL_URI }]);
    BlobUtil.fs.stat.mockResolvedValue({ size: 2048 });
});

test('returns a local copy with its measured size', async () => {
    expect(await pickFile('document')).toEqual({
        uri: LOCAL_URI,
        name: 'Note.pdf',
        mime: 'application/pdf',
        sizeBytes: 2048,
    });
});

test('offers only PDF, JPEG and PNG files as documents', async () => {
    await pickFile('document');
    expect(pick).toHaveBeenLastCalledWith({ type: ['com.adobe.pdf', 'public.jpeg', 'public.png'] });
});

test.each([
    ['image/jpg', 'image/jpeg'],
    ['application/octet-stream', null],
    [null, null],
])('reports the type %p as %p', async (type, expectedMime) => {
    mockPickedFile({ type });
    expect((await pickFile('document')).mime).toBe(expectedMime);
});

test('names a file whose provider reports no name', async () => {
    mockPickedFile({ name: null });
    expect((await pickFile('document')).name).toBe('file');
});

test('returns null when the user cancels', async () => {
    pick.mockRejectedValue({ code: errorCodes.OPERATION_CANCELED });
    expect(await pickFile('document')).toBeNull();
});

test('passes on any other picker error', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(pickFile('document')).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('fails with file_unreadable when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No data was copied' }]);
    await expect(pickFile('document')).rejects.toMatchObject({ code: 'file_unreadable' });
});
