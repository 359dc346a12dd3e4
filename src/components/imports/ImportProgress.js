import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ActionButton';
import { Page } from '../Page';
import { Panel } from '../Panel';
import { PanelBody } from '../PanelBody';
import { ProgressMeter } from '../ProgressMeter';

export const ImportProgress = ({ fileName, uploadedFraction, savedFraction }) => {
    const { t } = useTranslation();
    return (
        <Page refreshable={false} footer={<ActionButton loading label={t('imports.saving')} />}>
            <Panel title={fileName} note={t('imports.savingNote')}>
                <PanelBody>
                    <ProgressMeter
                        label={t('imports.uploading')}
                        fraction={savedFraction > 0 ? 1 : uploadedFraction}
                    />
                    <ProgressMeter label={t('imports.saving')} fraction={savedFraction} />
                </PanelBody>
            </Panel>
        </Page>
    );
};
