import {Page} from '../../components/Page';

export function LabelsPage() {
  return <Page title="Labels">{null}</Page>;
}
