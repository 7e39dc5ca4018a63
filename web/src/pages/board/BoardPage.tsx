import {useQuery} from '@tanstack/react-query';
import {boardCountsQuery} from '../../api/board';
import {Card} from '../../components/Card';
import styles from './Board.module.css';
import {BoardResults} from './BoardResults';
import {BoardSummary} from './BoardSummary';
import {BoardToolbar} from './BoardToolbar';
import {useBoardFilters} from './useBoardFilters';

export function BoardPage() {
  const [filters, setFilters] = useBoardFilters();
  const counts = useQuery(boardCountsQuery);
  const hasNoGear = counts.data && !Object.values(counts.data).some(Boolean);
  return (
    <>
      <title>Gear · Kitcall</title>
      <BoardSummary counts={counts.data} />
      <Card>
        <h1 className={styles.title}>Gear board</h1>
        {!hasNoGear && <BoardToolbar filters={filters} onChange={setFilters} />}
        <BoardResults filters={filters} onClearFilters={() => setFilters({})} />
      </Card>
    </>
  );
}
