import { AUDITED_TYPES } from '@rekan/rules/schemas/audit';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { ChipButton, ChipRow } from '../../components/ChipButton';
import { FilterChip } from '../../components/FilterChip';
import { ListPage } from '../../components/ListPage';
import { PanelItem } from '../../components/PanelItem';
import { PersonFilterChip } from '../../components/people/PersonFilterChip';
import { useFormat } from '../../hooks/useFormat';
import { usePagedList } from '../../hooks/usePagedList';
import { queryAuditLog } from '../../services/organization.service';
import { listAuditChanges } from '../../utils/auditText';
import { joinDetails } from '../../utils/text';

export const AuditLogScreen = ({ route: { params } }) => {
    const format = useFormat();
    const { t, formatInstant } = format;
    const [member, setMember] = useState(params.member ?? null);
    const [refType, setRefType] = useState(null);
    const [refId, setRefId] = useState(params.refId ?? null);

    const renderEntry = entry => (
        <PanelItem
            title={joinDetails(t(`audit.actions.${entry.action}`), entry.memberName)}
            detail={joinDetails(
                formatInstant(entry.at),
                t('audit.byActor', { name: entry.actorName ?? 'Rekan' }),
            )}
            accessibilityHint={t('audit.rowHint')}
            onPress={refId ? undefined : () => setRefId(entry.refId)}
        >
            {listAuditChanges(entry, format).map(line => (
                <AppText key={line} variant="detail">
                    {line}
                </AppText>
            ))}
            {entry.reason ? <AppText variant="detail">{`“${entry.reason}”`}</AppText> : null}
        </PanelItem>
    );

    return (
        <ListPage
            list={usePagedList(queryAuditLog({ memberId: member?.id, refType, refId }))}
            toolbar={
                <ChipRow>
                    <PersonFilterChip person={member} onChange={setMember} />
                    <FilterChip
                        label={t('audit.recordType')}
                        values={AUDITED_TYPES}
                        textPrefix="audit.types"
                        value={refType}
                        onChange={setRefType}
                    />
                    {refId && (
                        <ChipButton
                            selected
                            icon="close"
                            label={t('audit.oneRecord')}
                            onPress={() => setRefId(null)}
                        />
                    )}
                </ChipRow>
            }
            renderItem={renderEntry}
            empty={{ icon: 'history', title: t('audit.empty'), text: t('common.changeFilters') }}
        />
    );
};
