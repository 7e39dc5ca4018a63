import {useTranslation} from 'react-i18next';
import {
  IconTile,
  ListRow,
  RowCard,
  SectionHeader,
  Text,
} from '../../components';
import {useData} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {SECTION_ICONS} from '../../navigation/sections';
import {sizes} from '../../theme';
import {formatNumber} from '../../utils/numbers';

const SECTIONS = [
  {name: RouteName.Inventory, collection: 'items'},
  {name: RouteName.Checkouts, collection: 'checkouts'},
  {name: RouteName.Shoots, collection: 'shoots'},
  {name: RouteName.Tasks, collection: 'tasks'},
] as const;

/** The number of records that the phone holds, so that a user can check before losing signal. */
export function OfflineDataSection() {
  const {t} = useTranslation();
  const data = useData();
  return (
    <>
      <SectionHeader title={t('sync.offlineData')} />
      <RowCard>
        {SECTIONS.map(({name, collection}) => (
          <ListRow
            key={name}
            title={t(`navigation.sections.${name}`)}
            leading={
              <IconTile
                icon={SECTION_ICONS[name]}
                size={sizes.smallThumbnail}
              />
            }
            trailing={
              <Text isMuted>{formatNumber(data[collection].size)}</Text>
            }
          />
        ))}
      </RowCard>
    </>
  );
}
