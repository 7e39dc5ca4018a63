import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Button, Card, joinDetails, Text} from '../../components';
import {useCurrentMember, useWorkspace} from '../../hooks';
import {spacing} from '../../theme';

export function ProfileCard({onEdit}: {onEdit: () => void}) {
  const {t} = useTranslation();
  const member = useCurrentMember();
  const workspace = useWorkspace();
  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={member.name} size={64} />
        <View style={styles.details}>
          <Text variant="title">{member.name}</Text>
          {!!member.jobTitle && <Text>{member.jobTitle}</Text>}
          <Text variant="caption" isMuted>
            {joinDetails([t(`common.role.${member.role}`), workspace.name])}
          </Text>
          <Text
            variant="caption"
            isMuted
            numberOfLines={1}
            ellipsizeMode="middle">
            {member.email}
          </Text>
        </View>
      </View>
      <Button
        isCompact
        variant="secondary"
        icon={Pencil}
        label={t('settings.profile.edit')}
        onPress={onEdit}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  details: {flex: 1},
});
