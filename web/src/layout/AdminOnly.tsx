import {Lock} from 'lucide-react';
import {Link, Outlet} from 'react-router';
import {useProfile} from '../api/profile';
import {Card} from '../components/Card';
import {EmptyState} from '../components/EmptyState';
import {Page} from '../components/Page';

export function AdminOnly() {
  if (useProfile().role === 'admin') {
    return <Outlet />;
  }
  return (
    <Page title="Admins only">
      <Card>
        <EmptyState
          icon={Lock}
          title="This page is for admins"
          hint="An admin of your workspace can change your role.">
          <Link to="/">Go to the gear board</Link>
        </EmptyState>
      </Card>
    </Page>
  );
}
