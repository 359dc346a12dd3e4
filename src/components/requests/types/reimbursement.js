import { sumAmounts } from '@rekan/rules/money';
import { MAX_REIMBURSEMENT_ITEMS, reimbursementPayloadSchema } from '@rekan/rules/schemas/payloads';
import { useWatch } from 'react-hook-form';
import { useFormat } from '../../../hooks/useFormat';
import { useHome, useToday } from '../../../hooks/useHome';
import { useServerData } from '../../../hooks/useServerData';
import { queryOwnRequests } from '../../../services/request.service';
import { joinDetails } from '../../../utils/text';
import { Callout } from '../../Callout';
import { FactPanel } from '../../FactPanel';
import { FieldRow } from '../../form/FieldRow';
import { FormDate } from '../../form/FormDate';
import { FormInput } from '../../form/FormInput';
import { FormItemList } from '../../form/FormItemList';
import { FormAmount } from '../../form/FormNumber';
import { FormSelect } from '../../form/FormSelect';
import { Panel } from '../../Panel';
import { PanelItem } from '../../PanelItem';
import { FormAttachment } from '../FormAttachment';

const createItem = date => ({ date, label: '', amount: null, attachmentId: null });

const sumItems = items => sumAmounts(items.map(item => item.amount ?? 0));

const ClaimTotal = ({ trips }) => {
    const { t, formatMoney } = useFormat();
    const { currency } = useHome().org;
    const [items, travelRequestId] = useWatch({ name: ['items', 'travelRequestId'] });
    const trip = trips.find(({ id }) => id === travelRequestId);
    const facts = [
        [t('finance.total'), formatMoney(sumItems(items), currency)],
        [
            t('requests.reimbursement.tripEstimate'),
            trip && formatMoney(trip.payload.estimatedCost, trip.details.currency),
        ],
    ];
    return <FactPanel facts={facts} />;
};

const ReimbursementFields = () => {
    const { t, formatDateRange } = useFormat();
    const today = useToday();
    const trips = useServerData(queryOwnRequests({ type: 'travel', status: 'approved' })).data?.items ?? [];
    const tripOptions = trips.map(({ id, payload }) => ({
        value: id,
        label: joinDetails(payload.destination, formatDateRange(payload)),
    }));
    return (
        <>
            <FormInput name="purpose" label={t('requests.purpose')} />
            {trips.length > 0 && (
                <FormSelect
                    name="travelRequestId"
                    label={t('requests.reimbursement.trip')}
                    emptyLabel={t('requests.reimbursement.noTrip')}
                    options={tripOptions}
                />
            )}
            <FormItemList
                name="items"
                newItem={createItem(today)}
                maxCount={MAX_REIMBURSEMENT_ITEMS}
                addLabel={t('requests.reimbursement.addItem')}
                getTitle={number => t('requests.reimbursement.itemNumber', { number })}
            >
                {path => (
                    <>
                        <FormInput name={`${path}.label`} label={t('common.description')} />
                        <FieldRow>
                            <FormDate name={`${path}.date`} label={t('common.date')} />
                            <FormAmount name={`${path}.amount`} label={t('finance.amount')} />
                        </FieldRow>
                        <FormAttachment
                            optional
                            name={`${path}.attachmentId`}
                            label={t('requests.reimbursement.receipt')}
                        />
                    </>
                )}
            </FormItemList>
            <ClaimTotal trips={trips} />
        </>
    );
};

const ReimbursementInsights = ({ request: { payload, details, attachments }, insights: { trip } }) => {
    const { t, formatDate, formatMoney } = useFormat();
    const getReceiptName = item =>
        attachments.find(({ id }) => id === item.attachmentId)?.name ?? t('requests.reimbursement.noReceipt');
    return (
        <>
            {trip?.claimed > trip?.estimatedCost && (
                <Callout tone="warning" text={t('requests.reimbursement.overEstimate')} />
            )}
            <Panel title={t('requests.reimbursement.items')}>
                {payload.items.map((item, index) => (
                    <PanelItem
                        key={index}
                        title={item.label}
                        detail={joinDetails(formatDate(item.date), getReceiptName(item))}
                        value={formatMoney(item.amount, details.currency)}
                    />
                ))}
            </Panel>
        </>
    );
};

export const reimbursementType = {
    icon: 'receipt-text-outline',
    schema: reimbursementPayloadSchema,
    thresholdUnit: 'amount',
    Fields: ReimbursementFields,
    Insights: ReimbursementInsights,
    createValues: ({ today }) => ({ purpose: '', travelRequestId: null, items: [createItem(today)] }),
    estimateDetails: ({ items }) => ({ total: sumItems(items) }),
    summarize: ({ payload, details }, { t, formatMoney }) => [
        formatMoney(details.total, details.currency),
        t('requests.reimbursement.itemCount', { count: payload.items.length }),
    ],
    listFacts: ({ payload, details, insights: { trip } }, { t, formatMoney }) => [
        [t('finance.total'), formatMoney(details.total, details.currency)],
        [t('requests.purpose'), payload.purpose],
        [t('requests.reimbursement.trip'), trip?.destination],
        [t('requests.reimbursement.tripEstimate'), trip && formatMoney(trip.estimatedCost, trip.currency)],
        [t('requests.reimbursement.tripClaimed'), trip && formatMoney(trip.claimed, trip.currency)],
    ],
};
