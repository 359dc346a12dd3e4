import { REQUEST_STATUSES } from '@rekan/rules/schemas/requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ChipRow } from '../../components/ChipButton';
import { ChoiceDialog } from '../../components/ChoiceDialog';
import { StatusFilterChip } from '../../components/FilterChip';
import { ListPage } from '../../components/ListPage';
import { RequestItem } from '../../components/requests/RequestItem';
import { RequestTypeFilterChip } from '../../components/requests/RequestTypeFilterChip';
import { listFileableTypes, REQUEST_TYPE_VIEWS } from '../../components/requests/types';
import { useDialog } from '../../hooks/useDialog';
import { useHome } from '../../hooks/useHome';
import { useOwnRequests } from '../../hooks/useOwnRequests';

export const RequestListScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const [type, setType] = useState(null);
    const [status, setStatus] = useState(null);
    const { list, items } = useOwnRequests({ type, status });
    const typeDialog = useDialog();
    const typeOptions = listFileableTypes(useHome()).map(value => ({
        value,
        icon: REQUEST_TYPE_VIEWS[value].icon,
        label: t(`requests.types.${value}`),
        detail: t(`requests.typeHints.${value}`),
    }));

    const openRequest = ({ id, localDraft }) =>
        localDraft
            ? navigation.navigate('RequestForm', localDraft)
            : navigation.navigate('RequestDetail', { id });

    return (
        <ListPage
            list={list}
            items={items}
            toolbar={
                <ChipRow>
                    <RequestTypeFilterChip value={type} onChange={setType} />
                    <StatusFilterChip values={REQUEST_STATUSES} value={status} onChange={setStatus} />
                </ChipRow>
            }
            renderItem={request => <RequestItem request={request} onPress={() => openRequest(request)} />}
            empty={{
                icon: 'text-box-outline',
                title: t('requests.empty'),
                text: t(type || status ? 'common.changeFilters' : 'requests.emptyText'),
            }}
            footer={<ActionButton icon="plus" label={t('requests.new')} onPress={typeDialog.open} />}
        >
            <ChoiceDialog
                dialog={typeDialog}
                title={t('requests.new')}
                options={typeOptions}
                onSelect={newType => navigation.navigate('RequestForm', { type: newType })}
            />
        </ListPage>
    );
};
