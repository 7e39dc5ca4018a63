import {FileSpreadsheet} from 'lucide-react';
import type {Schemas} from '../../../../src/services/types';
import type {Upload} from '../../api/imports';
import {ActionRow, Card} from '../../components/Card';
import {Identity, Thumbnail} from '../../components/Identity';
import {Select} from '../../components/Input';
import {formatQuantity} from '../../utils/format';
import styles from './Import.module.css';
import {ENCODING_LABELS} from './importTexts';

const MAX_HEADER_ROW_NUMBER = 50;

interface FileCardProps {
  preview: Schemas['ImportPreview'];
  upload: Upload;
  headerRowNumber: number;
  onChangeHeaderRow(rowNumber: number): void;
  onChangeUpload(changes: Partial<Upload>): void;
}

export function FileCard({
  preview,
  upload,
  headerRowNumber,
  onChangeHeaderRow,
  onChangeUpload,
}: FileCardProps) {
  const rowNumbers = Array.from(
    {
      length: Math.min(
        preview.headerRowNumber + preview.rowCount,
        MAX_HEADER_ROW_NUMBER,
      ),
    },
    (_, index) => index + 1,
  );
  const isEncodingAssumed = !upload.encoding && preview.encoding === 'cp1252';
  return (
    <Card>
      <div className={styles.row}>
        <Identity
          picture={
            <Thumbnail>
              <FileSpreadsheet />
            </Thumbnail>
          }
          title={preview.fileName}
          caption={`${formatQuantity(preview.rowCount, 'row')} · ${formatQuantity(preview.columns.length, 'column')}`}
        />
        <ActionRow>
          {preview.sheetNames.length > 1 && (
            <Select
              isCompact
              aria-label="Sheet"
              value={upload.sheetName ?? preview.sheetName ?? ''}
              onChange={({target}) =>
                onChangeUpload({sheetName: target.value})
              }>
              {preview.sheetNames.map(name => (
                <option key={name} value={name}>
                  Sheet: {name}
                </option>
              ))}
            </Select>
          )}
          {(isEncodingAssumed || upload.encoding) && (
            <Select
              isCompact
              aria-label="Text encoding"
              value={upload.encoding ?? 'cp1252'}
              onChange={({target}) =>
                onChangeUpload({
                  encoding: target.value as Schemas['TextEncoding'],
                })
              }>
              {Object.entries(ENCODING_LABELS).map(([encoding, label]) => (
                <option key={encoding} value={encoding}>
                  {label}
                </option>
              ))}
            </Select>
          )}
          <Select
            isCompact
            aria-label="Header row"
            value={headerRowNumber}
            onChange={({target}) => onChangeHeaderRow(Number(target.value))}>
            <option value={0}>No header row</option>
            {rowNumbers.map(rowNumber => (
              <option key={rowNumber} value={rowNumber}>
                Headers in row {rowNumber}
              </option>
            ))}
          </Select>
        </ActionRow>
      </div>
      {isEncodingAssumed && (
        <small>
          The file is read as Western (Windows) text. If accents look wrong
          below, choose another encoding.
        </small>
      )}
      {preview.sheetNames.length > 1 && (
        <small>
          Only the chosen sheet is imported. Import the file again for each
          other sheet.
        </small>
      )}
    </Card>
  );
}
