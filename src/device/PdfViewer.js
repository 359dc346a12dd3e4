import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { Spinner } from '../components/QueryState';
import { useColors } from '../theme/useColors';

export const PdfViewer = ({ uri, name, onError }) => {
    const colors = useColors();
    return (
        <Pdf
            source={{ uri }}
            accessibilityLabel={name}
            trustAllCerts={false}
            renderActivityIndicator={() => <Spinner />}
            onError={onError}
            style={[styles.fill, { backgroundColor: colors.page }]}
        />
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
