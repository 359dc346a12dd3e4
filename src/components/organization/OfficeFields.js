import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { getDevice } from '../../services/device.service';
import { ActionButton } from '../ActionButton';
import { FieldRow } from '../form/FieldRow';
import { FormAmount, FormNumber } from '../form/FormNumber';
import { Panel } from '../Panel';
import { PanelBody } from '../PanelBody';

const SUGGESTED_RADIUS_M = 100;
const COORDINATE_DECIMALS = 6;

export const OfficeFields = () => {
    const { t } = useTranslation();
    const { getValues, setValue } = useFormContext();

    const positionReading = useAction(async () => {
        const { latitude, longitude } = await getDevice().location.readPosition();
        const office = {
            officeLat: Number(latitude.toFixed(COORDINATE_DECIMALS)),
            officeLng: Number(longitude.toFixed(COORDINATE_DECIMALS)),
            radiusM: getValues('radiusM') ?? SUGGESTED_RADIUS_M,
        };
        Object.entries(office).forEach(([name, value]) =>
            setValue(name, value, { shouldDirty: true, shouldValidate: true }),
        );
    });

    return (
        <Panel title={t('org.officeLocation')}>
            <PanelBody>
                <ActionButton
                    kind="secondary"
                    icon="crosshairs-gps"
                    label={t('org.useMyPosition')}
                    loading={positionReading.isRunning}
                    onPress={positionReading.run}
                />
                <FieldRow>
                    <FormNumber signed name="officeLat" label={t('org.officeLat')} />
                    <FormNumber signed name="officeLng" label={t('org.officeLng')} />
                </FieldRow>
                <FormAmount
                    name="radiusM"
                    currency={null}
                    label={t('org.radiusM')}
                    hint={t('org.radiusHint')}
                    inputMode="numeric"
                />
            </PanelBody>
        </Panel>
    );
};
