import {Page} from '../../components/Page';

export function ImportExportPage() {
  return <Page title="Import and export">{null}</Page>;
}
