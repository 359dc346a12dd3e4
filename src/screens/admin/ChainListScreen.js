import { LinkItem } from '../../components/LinkItem';
import { ListPage } from '../../components/ListPage';
import { REQUEST_TYPE_VIEWS } from '../../components/requests/types';
import { useFormat } from '../../hooks/useFormat';
import { usePagedList } from '../../hooks/usePagedList';
import { queryChains } from '../../services/approval.service';
import { describeChain } from '../../utils/chainText';

export const ChainListScreen = () => {
    const format = useFormat();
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
        <ListPage list={usePagedList(queryChains())} getKey={chain => chain.type} renderItem={renderChain} />
    );
};
