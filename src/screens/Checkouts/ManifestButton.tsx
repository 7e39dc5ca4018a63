import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import {useTranslation} from 'react-i18next';
import {HeaderButton} from '../../components';
import {RouteName} from '../../navigation/routeNames';

export function ManifestButton({checkoutId}: {checkoutId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderButton
      icon={FileText}
      label={t('checkouts.manifest')}
      onPress={() => navigation.navigate(RouteName.Manifest, {checkoutId})}
    />
  );
}
