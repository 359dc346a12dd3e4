import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../hooks/usePagedList';
import { queryReport } from '../../services/spreadsheet.service';
import { ChipRow } from '../ChipButton';
import { ListPage } from '../ListPage';
import { MemberFilterChips } from './MemberFilterChips';
import { ShareSheetButton } from './ShareSheetButton';

/** The screen of the report `name`, whose query parameters are `filters`. Further props go to the ListPage. */
export const ReportPage = ({ name, filters, onChangeFilters, periodControl, ...listProps }) => {
    const { t } = useTranslation();
    const query = queryReport(name, filters);
    const { from, to, year, department } = filters;
    const fileName = [t(`screens.${useRoute().name}`), from, to, year, department].filter(Boolean).join(' ');
    return (
        <ListPage
            list={usePagedList(query)}
            toolbar={
                <>
                    {periodControl}
                    <ChipRow>
                        <MemberFilterChips filters={filters} onChange={onChangeFilters} />
                    </ChipRow>
                </>
            }
            empty={{
                icon: 'account-search-outline',
                title: t('people.noMatch'),
                text: t('common.changeFilters'),
            }}
            footer={
                <ShareSheetButton
                    icon="share-variant-outline"
                    label={t('reports.share')}
                    query={query}
                    fileName={fileName}
                />
            }
            {...listProps}
        />
    );
};
