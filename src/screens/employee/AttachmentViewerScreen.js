import { FilePreview } from '../../components/files/FilePreview';

export const AttachmentViewerScreen = ({ route }) => <FilePreview file={route.params.file} />;
