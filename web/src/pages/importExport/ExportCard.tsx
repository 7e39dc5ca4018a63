import {useMutation} from '@tanstack/react-query';
import {Download, History, type LucideIcon, Package} from 'lucide-react';
import type {Schemas} from '../../../../src/services/types';
import {downloadFile} from '../../api/downloads';
import {getErrorMessage} from '../../api/errors';
import {Button} from '../../components/Button';
import {ActionRow, Card} from '../../components/Card';
import {Identity, Thumbnail} from '../../components/Identity';
import {Notice} from '../../components/Notice';
import styles from './Import.module.css';

const FORMATS: Schemas['SpreadsheetFormat'][] = ['xlsx', 'csv'];

export function ExportCard() {
  return (
    <Card title="Export">
      <ExportRow
        subject="inventory"
        icon={Package}
        title="Inventory"
        caption="One row for each item. Edit it and import it again to change many items at once."
      />
      <ExportRow
        subject="checkouts"
        icon={History}
        title="Checkout history"
        caption="Who had which item, for which shoot, and when it came back."
      />
    </Card>
  );
}

interface ExportRowProps {
  subject: 'inventory' | 'checkouts';
  icon: LucideIcon;
  title: string;
  caption: string;
}

function ExportRow({subject, icon: Icon, title, caption}: ExportRowProps) {
  const download = useMutation({
    mutationFn: (format: Schemas['SpreadsheetFormat']) =>
      downloadFile(`kitcall-${subject}.${format}`, {
        url: `/exports/${subject}`,
        params: {format},
      }),
  });
  return (
    <>
      <div className={styles.row} role="group" aria-label={title}>
        <Identity
          picture={
            <Thumbnail>
              <Icon />
            </Thumbnail>
          }
          title={title}
          caption={caption}
        />
        <ActionRow>
          {FORMATS.map(format => (
            <Button
              key={format}
              variant="secondary"
              isCompact
              icon={Download}
              isLoading={download.isPending && download.variables === format}
              onClick={() => download.mutate(format)}>
              {format.toUpperCase()}
            </Button>
          ))}
        </ActionRow>
      </div>
      {download.isError && (
        <Notice tone="danger">{getErrorMessage(download.error)}</Notice>
      )}
    </>
  );
}
