import {useState} from 'react';
import type {Schemas} from '../../../../src/services/types';
import {Button} from '../../components/Button';
import {ActionRow, Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {formatCount} from '../../utils/format';
import {ImportCounts} from './ImportCounts';
import {ItemTable} from './ItemTable';
import {ProblemTable} from './ProblemTable';

type Tab = 'problems' | Schemas['ImportAction'];

const FIRST_ROW_COUNT = 10;
const MORE_ROW_COUNT = 100;

export function PreviewCard({preview}: {preview: Schemas['ImportPreview']}) {
  const [chosenTab, setChosenTab] = useState<Tab>();
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  const {counts} = preview;
  const allTabs: {id: Tab; label: string; count: number}[] = [
    {id: 'problems', label: 'Problems', count: preview.problemCount},
    {id: 'create', label: 'New', count: counts.createdCount},
    {id: 'update', label: 'Updated', count: counts.updatedCount},
    {id: 'unchanged', label: 'Unchanged', count: counts.unchangedCount},
  ];
  const tabs = allTabs.filter(({count}) => count > 0);
  const tab = tabs.find(({id}) => id === chosenTab) ?? tabs[0];
  const items = preview.items.filter(({action}) => action === tab?.id);
  const loadedCount = (tab?.id === 'problems' ? preview.problems : items)
    .length;

  return (
    <Card title="Preview" description="Nothing has changed yet.">
      <ImportCounts counts={counts} />
      {tab ? (
        <>
          <ActionRow>
            {tabs.map(({id, label, count}) => (
              <Chip
                key={id}
                isSelected={id === tab.id}
                onClick={() => {
                  setChosenTab(id);
                  setRowCount(FIRST_ROW_COUNT);
                }}>
                {label} {formatCount(count)}
              </Chip>
            ))}
          </ActionRow>
          {tab.id === 'problems' ? (
            <ProblemTable
              problems={preview.problems.slice(0, rowCount)}
              columns={preview.columns}
            />
          ) : (
            <ItemTable items={items.slice(0, rowCount)} />
          )}
          {tab.count > Math.min(rowCount, loadedCount) && (
            <ActionRow>
              {loadedCount > rowCount && (
                <Button
                  variant="secondary"
                  isCompact
                  onClick={() => setRowCount(rowCount + MORE_ROW_COUNT)}>
                  Show more
                </Button>
              )}
              <small>
                The first {formatCount(Math.min(rowCount, loadedCount))} of{' '}
                {formatCount(tab.count)}
              </small>
            </ActionRow>
          )}
        </>
      ) : (
        <p>There are no rows below the header row.</p>
      )}
    </Card>
  );
}
