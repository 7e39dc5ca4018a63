import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Avatar, ListRow, Rows, Text} from '../../components';
import type {Member} from '../../domain/records';
import {spacing, useColors} from '../../theme';
import type {CommentDraftState} from './useCommentDraft';

interface MentionSuggestionsProps extends Pick<
  CommentDraftState,
  'suggestions' | 'mentionedMembers'
> {
  onSelect: (member: Member) => void;
}

/** The members that an unfinished mention matches, or else those whom the comment notifies. */
export function MentionSuggestions({
  suggestions,
  mentionedMembers,
  onSelect,
}: MentionSuggestionsProps) {
  const {t} = useTranslation();
  const colors = useColors();

  // Members with the same name differ in their address.
  const hasDuplicateName = ({id, name}: Member) =>
    suggestions.some(other => other.name === name && other.id !== id);

  if (suggestions.length > 0) {
    return (
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="always"
        style={styles.list}>
        <Rows>
          {suggestions.map(member => (
            <ListRow
              key={member.id}
              title={member.name}
              subtitle={[
                member.jobTitle,
                (hasDuplicateName(member) || !member.jobTitle) && member.email,
              ]}
              leading={<Avatar name={member.name} size={36} />}
              onPress={() => onSelect(member)}
            />
          ))}
        </Rows>
      </ScrollView>
    );
  }
  if (mentionedMembers.length === 0) {
    return null;
  }
  const names = mentionedMembers.map(({name}) => name).join(', ');
  return (
    <View style={styles.recipients}>
      <Bell color={colors.accent} size={14} />
      <Text
        variant="caption"
        color={colors.accent}
        numberOfLines={1}
        style={styles.names}>
        {t('comments.notifies', {names})}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Two rows and a half, which fit above the keyboard of a small phone.
  list: {maxHeight: 160, paddingHorizontal: 6},
  recipients: {
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  names: {flex: 1},
});
