import { render, screen } from '@testing-library/react-native';
import { PdfViewer } from '../../../src/device/PdfViewer';

const FILE = { uri: 'file:///cache/Handbook.pdf', name: 'Handbook.pdf' };

test('shows the local file', () => {
    render(<PdfViewer {...FILE} />);
    expect(screen.getByLabelText(FILE.name)).toHaveProp('source', { uri: FILE.uri });
});

test("turns off the library's default of trusting every certificate", () => {
    render(<PdfViewer {...FILE} />);
    expect(screen.getByLabelText(FILE.name)).toHaveProp('trustAllCerts', false);
});

test('reports a file that cannot be rendered', () => {
    const onError = jest.fn();
    render(<PdfViewer {...FILE} onError={onError} />);
    screen.getByLabelText(FILE.name).props.onError(new Error('Load pdf failed'));
    expect(onError).toHaveBeenCalledTimes(1);
});
