import {TriangleAlert} from 'lucide-react';
import {Button} from '../components/Button';
import {Card} from '../components/Card';
import {EmptyState} from '../components/EmptyState';
import {AuthLayout} from '../layout/AuthLayout';

export function CrashPage() {
  return (
    <AuthLayout title="Something went wrong">
      <Card>
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          hint="Everything you saved is safe.">
          <Button onClick={() => window.location.reload()}>Reload</Button>
        </EmptyState>
      </Card>
    </AuthLayout>
  );
}
