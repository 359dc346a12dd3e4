import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../hooks/usePagedList';
import { queryColleagues } from '../../services/people.service';
import { ListPage } from '../ListPage';
import { SearchBox } from '../SearchBox';
import { ColleagueItem } from './ColleagueItem';

/** The directory, searched on the server. */
export const ColleagueSearch = ({ filters, onSelect }) => {
    const { t } = useTranslation();
    const [search, setSearch] = useState('');
    return (
        <ListPage
            list={usePagedList(queryColleagues({ ...filters, search }))}
            toolbar={<SearchBox label={t('people.search')} onSearch={setSearch} />}
            renderItem={colleague => (
                <ColleagueItem colleague={colleague} onPress={() => onSelect(colleague)} />
            )}
            empty={{
                icon: 'account-search-outline',
                title: t('people.noMatch'),
                text: t('people.noMatchText'),
            }}
        />
    );
};
