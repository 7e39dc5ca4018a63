import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';

export function MergedLinesNotice() {
  const {t} = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t('office.merged.title')}
      text={t('office.merged.text')}
    />
  );
}
