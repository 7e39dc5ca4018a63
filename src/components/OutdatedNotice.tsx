import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Card} from './Card';
import {Notice} from './Notice';

/** Tells the user that the record changed after the editor opened. */
export function OutdatedNotice({onReload}: {onReload: () => void}) {
  const {t} = useTranslation();
  return (
    <Card>
      <Notice
        tone="warning"
        title={t('common.outdated.title')}
        text={t('common.outdated.text')}
      />
      <Button
        isCompact
        variant="secondary"
        icon={RefreshCw}
        label={t('common.outdated.reload')}
        onPress={onReload}
      />
    </Card>
  );
}
