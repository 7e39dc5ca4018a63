import {useNavigation} from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  ItemPickerSheet,
  Notice,
  type Scan,
  showToast,
} from '../../components';
import {isStorableCode} from '../../domain/codes';
import type {Item} from '../../domain/records';
import {useEnqueue} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {
  addItemCode,
  linkNfcTag,
} from '../../sync/operations/itemCommands.operations';
import {spacing} from '../../theme';

interface UnknownCodeActionsProps {
  scan: Scan;
  /** Called with the item that the code was linked to, or with none if the editor opens. */
  onDone: (item?: Item) => void;
}

export function UnknownCodeActions({scan, onDone}: UnknownCodeActionsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const enqueue = useEnqueue();
  // The camera keeps running behind the picker, and must not change which code gets linked.
  const [scanToLink, setScanToLink] = useState<Scan | null>(null);

  const openEditor = () => {
    onDone();
    navigation.navigate(
      RouteName.ItemEdit,
      scan.source === 'nfc' ? {nfcUid: scan.code} : {scannedCode: scan.code},
    );
  };

  const linkCode = async ({code, source}: Scan, item: Item) => {
    const request =
      source === 'nfc'
        ? linkNfcTag({itemId: item.id, uid: code})
        : addItemCode({itemId: item.id, code});
    if (await enqueue(request)) {
      showToast(t('inventory.codes.linked', {name: item.name}));
      onDone(item);
    }
  };

  if (!isStorableCode(scan.code) && !scanToLink) {
    return <Notice tone="neutral" text={t('inventory.codes.notStorable')} />;
  }
  return (
    <View style={styles.actions}>
      <Button
        isCompact
        icon={Plus}
        label={t('inventory.codes.createItem')}
        onPress={openEditor}
      />
      <Button
        isCompact
        variant="secondary"
        icon={Link}
        label={t('inventory.codes.linkItem')}
        onPress={() => setScanToLink(scan)}
      />
      {scanToLink && (
        <ItemPickerSheet
          title={t('inventory.codes.linkItem')}
          onSelect={item => linkCode(scanToLink, item)}
          onClose={() => setScanToLink(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({actions: {gap: spacing.sm}});
