import Nfc from 'lucide-react-native/icons/nfc';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  IconButton,
  ItemPickerSheet,
  ItemRow,
  RowCard,
  Screen,
} from '../../components';
import type {Item} from '../../domain/records';
import {
  useDevice,
  useIsNarrow,
  useIsNfcSupported,
  useRecord,
} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {NfcStatus} from './NfcStatus';
import {useNfcWrite} from './useNfcWrite';

export function NfcWriteScreen({
  navigation,
  route,
}: ScreenProps<RouteName.NfcWrite>) {
  const {t} = useTranslation();
  const {nfc} = useDevice();
  const isNfcSupported = useIsNfcSupported();
  const isNarrow = useIsNarrow();
  const item = useRecord('items', route.params?.itemId);
  const {state, writeSticker, reset} = useNfcWrite();
  const [isChoosingItem, setIsChoosingItem] = useState(false);
  if (!isNfcSupported) {
    return (
      <Screen title={t('nfc.title')}>
        <NfcStatus step="unsupported" />
      </Screen>
    );
  }

  const openPicker = () => setIsChoosingItem(true);
  const selectItem = ({id}: Item) => {
    reset();
    navigation.setParams({itemId: id});
  };
  const changeAction = {
    label: t('nfc.change'),
    isDisabled: state.step === 'waiting',
    onPress: openPicker,
  };

  const renderActions = (itemId: string) => {
    const retryButton = (
      <Button
        label={t('common.tryAgain')}
        onPress={() => writeSticker(itemId)}
      />
    );
    switch (state.step) {
      case 'ready':
        return (
          <Button
            icon={Nfc}
            label={t('nfc.write')}
            onPress={() => writeSticker(itemId)}
          />
        );
      case 'waiting':
        return (
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => nfc.cancelSession()}
          />
        );
      case 'occupied':
        return (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={reset}
            />
            <Button
              label={t('nfc.replace')}
              onPress={() => writeSticker(itemId, state.previousItem.id)}
            />
          </ButtonRow>
        );
      case 'written':
        return (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('nfc.writeAnother')}
              onPress={openPicker}
            />
            <Button label={t('common.done')} onPress={navigation.goBack} />
          </ButtonRow>
        );
      case 'disabled':
        return (
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common.openSettings')}
              onPress={() => nfc.openSettings()}
            />
            {retryButton}
          </ButtonRow>
        );
      default:
        return retryButton;
    }
  };

  return (
    <Screen
      title={t('nfc.title')}
      footer={
        item ? (
          renderActions(item.id)
        ) : (
          <Button label={t('nfc.chooseItem')} onPress={openPicker} />
        )
      }>
      {item && (
        <RowCard>
          <ItemRow
            item={item}
            onPress={null}
            trailing={null}
            action={
              isNarrow ? (
                <IconButton icon={Pencil} {...changeAction} />
              ) : (
                <Button isCompact variant="secondary" {...changeAction} />
              )
            }
          />
        </RowCard>
      )}
      <NfcStatus
        step={item ? state.step : 'noItem'}
        previousItem={
          state.step === 'occupied' ? state.previousItem : undefined
        }
      />
      {isChoosingItem && (
        <ItemPickerSheet
          title={t('nfc.chooseItem')}
          onSelect={selectItem}
          onClose={() => setIsChoosingItem(false)}
        />
      )}
    </Screen>
  );
}
