import {useState} from 'react';
import {Page} from '../../components/Page';
import {LabelItemsCard} from './LabelItemsCard';
import styles from './Labels.module.css';
import {LabelSheetCard} from './LabelSheetCard';

export function LabelsPage() {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [printedIds, setPrintedIds] = useState<ReadonlySet<string>>(new Set());
  return (
    <Page
      title="Labels"
      description="QR labels with name and tag. They keep working when you rename either.">
      <div className={styles.layout}>
        <LabelItemsCard
          selectedIds={selectedIds}
          printedIds={printedIds}
          onChange={setSelectedIds}
        />
        <LabelSheetCard
          itemIds={selectedIds}
          onPrinted={ids => setPrintedIds(new Set([...printedIds, ...ids]))}
        />
      </div>
    </Page>
  );
}
