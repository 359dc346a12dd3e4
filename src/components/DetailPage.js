import { OfflineBanner } from './OfflineBanner';
import { Page } from './Page';
import { QueryView, RefreshFailure } from './QueryState';

/** A screen for one query. `children` and `renderFooter` are functions of its data. */
export const DetailPage = ({ query, offlineText, renderFooter, children }) => (
    <QueryView query={query}>
        {data => (
            <Page footer={renderFooter?.(data)}>
                <OfflineBanner text={offlineText} />
                <RefreshFailure query={query} />
                {children(data)}
            </Page>
        )}
    </QueryView>
);
