import { LinkItem } from '../../components/LinkItem';
import { ListPage } from '../../components/ListPage';
import { isKnownType, REQUEST_TYPE_VIEWS } from '../../components/requests/types';
import { useFormat } from '../../hooks/useFormat';
import { usePagedList } from '../../hooks/usePagedList';
import { queryChains } from '../../services/approval.service';
import { describeChain } from '../../utils/chainText';

export const ChainListScreen = () => {
    const format = useFormat();
    const list = usePagedList(queryChains());
    const renderChain = chain => (
        <LinkItem
            icon={REQUEST_TYPE_VIEWS[chain.type].icon}
            title={format.t(`requests.types.${chain.type}`)}
            detail={describeChain(chain.steps, format)}
            status={!chain.enabled && 'off'}
            screen="ChainForm"
            params={{ chain }}
        />
    );
    return (
        <ListPage
            list={list}
            items={list.items.filter(chain => isKnownType(chain.type))}
            getKey={chain => chain.type}
            renderItem={renderChain}
        />
    );
};
