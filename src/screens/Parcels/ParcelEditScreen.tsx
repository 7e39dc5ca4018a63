import ExternalLink from 'lucide-react-native/icons/external-link';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  DateRangeRow,
  FormField,
  getFieldError,
  IconButton,
  InvalidFormHint,
  MissingRecordScreen,
  Notice,
  openLink,
  OutdatedNotice,
  RowCard,
  Screen,
  SegmentedControl,
} from '../../components';
import {getTrackingUrl} from '../../domain/carriers';
import {isParcelLate} from '../../domain/parcels';
import {useIsNarrow, useRecord, useToday} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {deleteParcel} from '../../sync/operations/parcels.operations';
import {useColors} from '../../theme';
import {formatDate} from '../../utils/dates';
import {StatusButton} from '../Office/StatusButton';
import {PARCEL_STATE_TONES, PARCEL_STATUSES} from './parcelDisplay';
import {TrackingScanner} from './TrackingScanner';
import {type ParcelFormOptions, useParcelForm} from './useParcelForm';

export function ParcelEditScreen({route}: ScreenProps<RouteName.ParcelEdit>) {
  const {t} = useTranslation();
  const {parcelId, operationId} = route.params ?? {};
  const parcel = useRecord('parcels', parcelId);
  if (parcelId && !parcel) {
    return <MissingRecordScreen title={t('parcels.parcel')} />;
  }
  return (
    <ParcelEditor key={parcelId} parcel={parcel} operationId={operationId} />
  );
}

function ParcelEditor(options: ParcelFormOptions) {
  const {t} = useTranslation();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const today = useToday();
  const {
    form,
    parcelId,
    changeTrackingNumber,
    isOutdated,
    reloadForm,
    saveAndLeave,
    deleteAndLeave,
  } = useParcelForm(options);
  const [isScanning, setIsScanning] = useState(false);
  const {values} = form;
  const trackingUrl =
    values.trackingNo.trim() &&
    getTrackingUrl(values.trackingNo, values.carrier);

  const applyScannedNumber = (trackingNo: string) => {
    setIsScanning(false);
    changeTrackingNumber(trackingNo);
  };

  if (isScanning) {
    return (
      <TrackingScanner
        onSelect={applyScannedNumber}
        onClose={() => setIsScanning(false)}
      />
    );
  }

  const confirmDeletion = () =>
    deleteAndLeave(deleteParcel({parcelId}), {
      title: t('parcels.delete.title'),
      message: t('parcels.delete.message'),
    });

  return (
    <Screen
      title={t(options.parcel || isNarrow ? 'parcels.parcel' : 'parcels.new')}
      actions={
        <StatusButton
          options={PARCEL_STATUSES.map(value => ({
            value,
            label: t(`parcels.state.${value}`),
          }))}
          status={values.status}
          tone={PARCEL_STATE_TONES[values.status]}
          onChange={status => form.setFieldValue('status', status)}
        />
      }
      footer={
        <>
          <InvalidFormHint form={form} />
          <ButtonRow>
            {!!trackingUrl && (
              <Button
                variant="secondary"
                icon={ExternalLink}
                label={t('parcels.track')}
                onPress={() => openLink(trackingUrl)}
              />
            )}
            <Button
              label={t('common.save')}
              isDisabled={form.isSubmitting}
              onPress={saveAndLeave}
            />
          </ButtonRow>
        </>
      }>
      {isOutdated && <OutdatedNotice onReload={reloadForm} />}
      {!!values.transitTo && isParcelLate(values, today) && (
        <Notice
          tone="danger"
          title={t('parcels.state.late')}
          text={t('parcels.lateNotice', {date: formatDate(values.transitTo)})}
        />
      )}
      <Card>
        <SegmentedControl
          options={(['out', 'in'] as const).map(value => ({
            value,
            label: t(`parcels.direction.${value}`),
          }))}
          value={values.direction}
          onChange={direction => form.setFieldValue('direction', direction)}
        />
        <FormField
          form={form}
          name="trackingNo"
          label={t('parcels.fields.trackingNo')}
          placeholder={t('parcels.placeholders.trackingNo')}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={changeTrackingNumber}
          suffix={
            <IconButton
              icon={ScanBarcode}
              label={t('parcels.scan.title')}
              color={colors.accent}
              onPress={() => setIsScanning(true)}
            />
          }
        />
        <FormField
          form={form}
          name="carrier"
          label={t('parcels.fields.carrier')}
          placeholder={t('parcels.placeholders.carrier')}
          autoCorrect={false}
        />
        <FormField
          form={form}
          name="contents"
          label={t('parcels.fields.contents')}
          placeholder={t('parcels.placeholders.contents')}
        />
      </Card>
      <RowCard>
        <DateRangeRow
          label={t('parcels.fields.window')}
          start={values.transitFrom}
          end={values.transitTo}
          error={getFieldError(form, 'transitTo')}
          onChange={({start, end}) =>
            form.setValues({...values, transitFrom: start, transitTo: end})
          }
        />
      </RowCard>
      <Card>
        <FormField
          form={form}
          name="notifyEmail"
          label={t('parcels.fields.notifyEmail')}
          placeholder={t('parcels.placeholders.notifyEmail')}
          hint={t('parcels.notifyHint')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      {options.parcel && (
        <Button
          variant="danger"
          icon={Trash}
          label={t('parcels.delete.action')}
          onPress={confirmDeletion}
        />
      )}
    </Screen>
  );
}
