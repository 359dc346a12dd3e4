import { SHEET_FORMATS } from '@rekan/rules/spreadsheets';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { shareSheet } from '../../services/spreadsheet.service';
import { ActionButton } from '../ActionButton';
import { ChoiceDialog } from '../ChoiceDialog';

const FORMAT_ICONS = { xlsx: 'file-excel-outline', csv: 'file-delimited-outline' };

/** Asks for a format, and shares the report or template of `query`. Further props go to the ActionButton. */
export const ShareSheetButton = ({ query, fileName, ...buttonProps }) => {
    const { t } = useTranslation();
    const dialog = useDialog();
    const sharing = useAction(format => shareSheet(query, fileName, format));
    const options = SHEET_FORMATS.map(value => ({
        value,
        icon: FORMAT_ICONS[value],
        label: t(`reports.formats.${value}`),
    }));
    return (
        <>
            <ActionButton {...buttonProps} loading={sharing.isRunning} onPress={dialog.open} />
            <ChoiceDialog
                dialog={dialog}
                title={buttonProps.label}
                options={options}
                onSelect={sharing.run}
            />
        </>
    );
};
