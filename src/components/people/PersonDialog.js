import { BottomDialog } from '../BottomDialog';
import { ColleagueSearch } from './ColleagueSearch';

export const PersonDialog = ({ dialog, title, filters, onSelect }) => {
    const handleSelect = person => {
        dialog.close();
        onSelect(person);
    };
    return dialog.isOpen ? (
        <BottomDialog fullHeight title={title} onClose={dialog.close}>
            <ColleagueSearch filters={filters} onSelect={handleSelect} />
        </BottomDialog>
    ) : null;
};
