import {useNavigation} from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  Divider,
  IconTile,
  ListRow,
  RowCard,
  Rows,
  SelectSheet,
  Touchable,
} from '../../components';
import {isActionPossible, type KitAction} from '../../domain/kitProgress';
import type {Shoot} from '../../domain/shoots';
import {RouteName} from '../../navigation/routeNames';
import {sizes} from '../../theme';
import {KitProgressSummary} from '../Kits/KitProgressSummary';
import {useShootKits} from '../Kits/useKitData';

export function ShootKitsCard({shoot}: {shoot: Shoot}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const kits = useShootKits(shoot);
  const [sheetAction, setSheetAction] = useState<KitAction | null>(null);

  if (kits.length === 0) {
    return (
      <RowCard>
        <ListRow
          title={t('shoots.noKits.title')}
          subtitle={t('shoots.noKits.hint')}
          leading={<IconTile icon={Briefcase} />}
          onPress={() =>
            navigation.navigate(RouteName.ShootEdit, {shootId: shoot.id})
          }
        />
      </RowCard>
    );
  }

  const getCandidates = (action: KitAction) =>
    kits.filter(progress => isActionPossible(progress, action));
  const openKit = (kitId: string, action?: KitAction) =>
    navigation.navigate(RouteName.ShootKit, {shootId: shoot.id, kitId, action});
  const renderButton = (action: KitAction, isPrimary: boolean) => {
    const [firstCandidate, ...otherCandidates] = getCandidates(action);
    return (
      <Button
        isCompact
        variant={isPrimary ? 'primary' : 'secondary'}
        label={t(`kits.${action}.action`)}
        isDisabled={!firstCandidate}
        onPress={() =>
          firstCandidate && otherCandidates.length === 0
            ? openKit(firstCandidate.kit.id, action)
            : setSheetAction(action)
        }
      />
    );
  };
  const hasReadyKit = getCandidates('pickUp').some(
    ({state}) => state === 'ready',
  );

  return (
    <>
      <Card>
        <Rows>
          {kits.map(progress => (
            <Touchable
              key={progress.kit.id}
              onPress={() => openKit(progress.kit.id)}>
              <KitProgressSummary progress={progress} />
            </Touchable>
          ))}
        </Rows>
        <Divider />
        <ButtonRow>
          {renderButton('pickUp', hasReadyKit)}
          {renderButton(
            'return',
            !hasReadyKit && getCandidates('return').length > 0,
          )}
        </ButtonRow>
      </Card>
      {sheetAction && (
        <SelectSheet
          title={t(`kits.${sheetAction}.action`)}
          options={getCandidates(sheetAction).map(
            ({kit, availableItems, outItems}) => ({
              value: kit.id,
              label: kit.name,
              description: t('common.itemCount', {
                count: (sheetAction === 'pickUp' ? availableItems : outItems)
                  .length,
              }),
              leading: (
                <IconTile icon={Briefcase} size={sizes.smallThumbnail} />
              ),
            }),
          )}
          onSelect={kitId => openKit(kitId, sheetAction)}
          onClose={() => setSheetAction(null)}
        />
      )}
    </>
  );
}
