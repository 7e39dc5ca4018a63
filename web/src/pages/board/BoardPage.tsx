import {useQuery} from '@tanstack/react-query';
import {boardCountsQuery} from '../../api/board';
import {Card} from '../../components/Card';
import {BoardResults} from './BoardResults';
import {BoardSummary} from './BoardSummary';
import {BoardToolbar} from './BoardToolbar';
import {useBoardFilters} from './useBoardFilters';

export function BoardPage() {
  const [filters, setFilters] = useBoardFilters();
  const counts = useQuery(boardCountsQuery);
  return (
    <>
      <title>Gear · Kitcall</title>
      <BoardSummary counts={counts.data} />
      <Card>
        <BoardToolbar filters={filters} onChange={setFilters} />
        <BoardResults filters={filters} onClearFilters={() => setFilters({})} />
      </Card>
    </>
  );
}
