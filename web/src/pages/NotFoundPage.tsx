import {Compass} from 'lucide-react';
import {Link} from 'react-router';
import {Card} from '../components/Card';
import {EmptyState} from '../components/EmptyState';
import {Page} from '../components/Page';

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <Card>
        <EmptyState
          icon={Compass}
          title="There’s nothing at this address"
          hint="The link may be incomplete or out of date.">
          <Link to="/">Go to the gear board</Link>
        </EmptyState>
      </Card>
    </Page>
  );
}
