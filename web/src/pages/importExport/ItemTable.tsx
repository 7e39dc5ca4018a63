import type {Schemas} from '../../../../src/services/types';
import {useProfile} from '../../api/profile';
import {Pill} from '../../components/Pill';
import {Table} from '../../components/Table';
import {formatMoney} from '../../utils/format';
import styles from './Import.module.css';
import {FIELD_LABELS} from './importTexts';

export function ItemTable({items}: {items: Schemas['ImportedItem'][]}) {
  const {currency} = useProfile().workspace;
  return (
    <Table label="Items">
      <thead>
        <tr>
          <th className={styles.rowNumber}>Row</th>
          <th>Item</th>
          <th>Asset tag</th>
          <th data-wide-only>Where</th>
          <th className={styles.lastColumn} data-wide-only>
            Value
          </th>
        </tr>
      </thead>
      <tbody>
        {items.map(item => (
          <tr key={item.assetTag}>
            <td className={styles.rowNumber}>{item.rowNumber}</td>
            <td className={styles.item}>
              <strong>{item.name}</strong>
              {item.serial && <small>Serial {item.serial}</small>}
              {item.changes.map(({field, oldValue, newValue}) => (
                <small key={field}>
                  {FIELD_LABELS[field]}: {oldValue && <del>{oldValue}</del>}{' '}
                  <ins>{newValue}</ins>
                </small>
              ))}
            </td>
            <td>
              {item.assetTag}{' '}
              {item.isTagGenerated && <Pill tone="neutral">Generated</Pill>}
            </td>
            <td data-wide-only>
              {[item.location, item.caseName].filter(Boolean).join(' · ')}{' '}
              {item.holderName && (
                <Pill tone="info">Out with {item.holderName}</Pill>
              )}
            </td>
            <td className={styles.lastColumn} data-wide-only>
              {item.replacementValue &&
                formatMoney(item.replacementValue, currency)}
            </td>
          </tr>
        ))}
      </tbody>
    </Table>
  );
}
