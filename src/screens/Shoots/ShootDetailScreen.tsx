import {useNavigation} from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  HeaderButton,
  joinDetails,
  MissingRecordScreen,
  RowCard,
  Screen,
  SelectRow,
  SyncPill,
  Text,
} from '../../components';
import type {Shoot} from '../../domain/shoots';
import {useIsPending, useRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import type {ScreenProps} from '../../navigation/types';
import {spacing, useColors} from '../../theme';
import {formatDateRange} from '../../utils/dates';
import {ShootClashWarning} from '../Bookings/ShootClashWarning';
import {ChecklistsSection} from '../Checklists/ChecklistsSection';
import {CommentComposer} from '../Comments/CommentComposer';
import {CommentsSection} from '../Comments/CommentsSection';
import {useScrollToEnd} from '../Comments/useScrollToEnd';
import {TasksSection} from '../Tasks/TasksSection';
import {ExtraGearCard} from './ExtraGearCard';
import {ShootCrewCard} from './ShootCrewCard';
import {ShootKitsCard} from './ShootKitsCard';

export function ShootDetailScreen({route}: ScreenProps<RouteName.ShootDetail>) {
  const {t} = useTranslation();
  const shoot = useRecord('shoots', route.params.shootId);
  return shoot ? (
    <ShootDetail shoot={shoot} />
  ) : (
    <MissingRecordScreen title={t('common.shoot')} />
  );
}

function ShootDetail({shoot}: {shoot: Shoot}) {
  const {t} = useTranslation();
  const {onHeader} = useColors();
  const navigation = useNavigation();
  const isPending = useIsPending(shoot.id);
  const {scrollRef, scrollToEnd} = useScrollToEnd();
  const shootId = shoot.id;

  return (
    <Screen
      hasGradient
      scrollRef={scrollRef}
      title={t('common.shoot')}
      actions={
        <>
          <SyncPill isHiddenWhenSynced />
          <HeaderButton
            icon={Pencil}
            label={t('shoots.editShoot')}
            onPress={() => navigation.navigate(RouteName.ShootEdit, {shootId})}
          />
        </>
      }
      footer={
        <CommentComposer
          key={shootId}
          parentType="shoot"
          parentId={shootId}
          onSent={scrollToEnd}
        />
      }>
      <View style={styles.heading}>
        <Text
          role="heading"
          variant="headline"
          color={onHeader}
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}>
          {shoot.name}
        </Text>
        <Text color={onHeader} numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {joinDetails([
            formatDateRange(shoot.start, shoot.end),
            shoot.location,
            isPending && t('common.pending'),
          ])}
        </Text>
      </View>
      <ShootCrewCard shoot={shoot} />
      <ShootClashWarning {...shoot} />
      <ShootKitsCard shoot={shoot} />
      <ExtraGearCard shoot={shoot} />
      <RowCard>
        <SelectRow
          icon={FileSpreadsheet}
          label={t('shoots.manifest')}
          onPress={() => navigation.navigate(RouteName.Manifest, {shootId})}
        />
      </RowCard>
      <TasksSection shootId={shootId} />
      <ChecklistsSection targetType="shoot" targetId={shootId} />
      <CommentsSection parentType="shoot" parentId={shootId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: spacing.sm, paddingBottom: 2},
});
