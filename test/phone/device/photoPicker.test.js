import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { pickPhoto } from '../../../src/device/photoPicker';

const PHOTO = { uri: 'file:///tmp/1234.jpg', fileName: '1234.jpg', type: 'image/jpeg', fileSize: 4096 };

test('returns a camera photo named after the time', async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 11, 9, 30, 5) });
    launchCamera.mockResolvedValue({ assets: [PHOTO] });
    expect(await pickPhoto('camera')).toEqual({
        uri: PHOTO.uri,
        name: 'IMG_20270111_093005.jpg',
        mime: 'image/jpeg',
        sizeBytes: 4096,
    });
});

test('requests a quality at which HEIC is re-encoded', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [PHOTO] });
    await pickPhoto('photos');
    expect(launchImageLibrary.mock.lastCall[0].quality).toBeLessThan(1);
});

test.each([
    ['image/jpg', 'image/jpeg'],
    ['image/heic', 'image/jpeg'],
    [undefined, 'image/jpeg'],
    ['image/png', 'image/png'],
])('reports the type %p as %p', async (type, expectedMime) => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...PHOTO, type }] });
    expect((await pickPhoto('photos')).mime).toBe(expectedMime);
});

test('returns null when the user cancels', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });
    expect(await pickPhoto('camera')).toBeNull();
});

test.each([
    ['permission', 'camera_denied'],
    ['camera_unavailable', 'camera_unavailable'],
    ['others', 'camera_unavailable'],
])('maps the camera error %s to %s', async (errorCode, expectedCode) => {
    launchCamera.mockResolvedValue({ errorCode });
    await expect(pickPhoto('camera')).rejects.toMatchObject({ code: expectedCode });
});

test('fails with file_unreadable when the library cannot load the photo', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others' });
    await expect(pickPhoto('photos')).rejects.toMatchObject({ code: 'file_unreadable' });
});
