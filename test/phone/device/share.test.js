import Share from 'react-native-share';
import { shareFile } from '../../../src/device/share';

const FILE = { uri: 'file:///cache/Payslip.pdf', name: 'Payslip.pdf', mime: 'application/pdf' };

test("opens the share sheet with the file's URI and type", async () => {
    await shareFile(FILE);
    expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ url: FILE.uri, type: FILE.mime }));
});

test('does not treat cancelling as a failure', async () => {
    await shareFile(FILE);
    expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ failOnCancel: false }));
});
