import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {Button, Card, Notice} from '../../components';

/** Tells the user that the record changed after the editor opened. */
export function OutdatedNotice({onReload}: {onReload: () => void}) {
  const {t} = useTranslation();
  return (
    <Card>
      <Notice
        tone="warning"
        title={t('office.outdated.title')}
        text={t('office.outdated.text')}
      />
      <Button
        isCompact
        variant="secondary"
        icon={RefreshCw}
        label={t('office.outdated.reload')}
        onPress={onReload}
      />
    </Card>
  );
}
