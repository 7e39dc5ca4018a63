import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  IconTile,
  ItemRow,
  ListRow,
  Pill,
  type Scan,
  ScanHint,
  ScannedRows,
  ScanScreen,
} from '../../components';
import type {CartEntry} from '../../domain/cart';
import type {Collection} from '../../domain/Collection';
import {findItemByCode, findItemByNfcTag} from '../../domain/inventory';
import type {Item} from '../../domain/records';
import {useDataSelector, useIsReplicaComplete, useSession} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {CaseContents} from '../Inventory/CaseContents';
import {UnknownCodeActions} from '../Inventory/UnknownCodeActions';
import {cartActions} from './cart.slice';
import {CartModeControl} from './CartModeControl';
import {ExcludedItemRow} from './ExcludedItemRow';
import {useCart} from './useCart';
import {useScanToCart} from './useScanToCart';

// The sheet shows the latest scans; the Cart screen lists everything.
const MAX_ROW_COUNT = 12;

function findScannedItem(
  items: Collection<Item>,
  {code, source}: Scan,
): Item | undefined {
  return source === 'nfc'
    ? findItemByNfcTag(items, {uid: code, url: null})
    : findItemByCode(items, code);
}

export function ScannerScreen({
  navigation,
  route,
}: ScreenProps<RouteName.Scanner>) {
  const {t} = useTranslation();
  const {store} = useSession();
  const {cart, plan} = useCart();
  const addToCart = useScanToCart();
  const isReplicaComplete = useIsReplicaComplete();
  const [unknownScan, setUnknownScan] = useState<Scan | null>(null);
  // An unknown code becomes known when its item is created, linked or synced.
  const resolvedItem = useDataSelector(data =>
    unknownScan ? findScannedItem(data.items, unknownScan) : undefined,
  );
  const initialMode = route.params?.mode ?? 'checkout';

  useEffect(() => {
    if (store.getState().cart.itemIds.length === 0) {
      store.dispatch(cartActions.changeCart({mode: initialMode}));
    }
  }, [initialMode, store]);

  useEffect(() => {
    if (resolvedItem) {
      setUnknownScan(null);
      addToCart(resolvedItem);
    }
  }, [resolvedItem, addToCart]);

  const handleScan = (scan: Scan) => {
    setUnknownScan(scan.item ? null : scan);
    return scan.item && addToCart(scan.item);
  };

  const count = plan.includedItems.length;
  return (
    <ScanScreen
      title={<CartModeControl />}
      onScan={handleScan}
      footer={
        plan.entries.length > 0 && (
          <Button
            label={count > 0 ? t('cart.review', {count}) : t('cart.open')}
            onPress={() =>
              navigation.navigate(RouteName.Cart, undefined, {pop: true})
            }
          />
        )
      }>
      <ScannedRows>
        {unknownScan && isReplicaComplete && (
          <View style={styles.unknownCode}>
            <ListRow
              title={t('cart.scan.noItem')}
              subtitle={unknownScan.code}
              leading={<IconTile icon={ScanBarcode} tone="danger" />}
            />
            <UnknownCodeActions
              scan={unknownScan}
              onDone={item => {
                if (item) {
                  setUnknownScan(null);
                  addToCart(item);
                }
              }}
            />
          </View>
        )}
        {plan.entries.slice(0, MAX_ROW_COUNT).map((entry, index) => (
          <ScannedEntry
            key={entry.item.id}
            entry={entry}
            isLatest={index === 0}
          />
        ))}
      </ScannedRows>
      {plan.entries.length === 0 && !(unknownScan && isReplicaComplete) && (
        <ScanHint
          title={t(`cart.${cart.mode}.scanTitle`)}
          hint={t(
            isReplicaComplete ? 'cart.scan.hint' : 'cart.scan.firstSyncHint',
          )}
        />
      )}
    </ScanScreen>
  );
}

function ScannedEntry({
  entry: {item, isIncluded, includedContents},
  isLatest,
}: {
  entry: CartEntry;
  isLatest: boolean;
}) {
  const {t} = useTranslation();
  const contentCount = includedContents.length;
  return (
    <View>
      {isIncluded ? (
        <ItemRow
          item={item}
          subtitle={[
            item.assetTag,
            contentCount > 0 && t('cart.withContents', {count: contentCount}),
          ]}
          trailing={<Pill tone="success" label={t('cart.scan.addedPill')} />}
        />
      ) : (
        <ExcludedItemRow item={item} />
      )}
      {isLatest && item.isCase && (
        <View style={styles.contents}>
          <CaseContents caseId={item.id} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unknownCode: {paddingBottom: spacing.md},
  contents: {paddingLeft: spacing.xl},
});
