import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  IconButton,
  joinDetails,
  PendingPill,
  Text,
} from '../../components';
import type {Comment} from '../../domain/comments';
import {parseMentions, splitIntoSegments} from '../../domain/mentions';
import {
  useCollection,
  useCurrentMember,
  useIsPending,
  useNow,
} from '../../hooks';
import {spacing, useColors} from '../../theme';
import {formatDateTime, formatTime, toCalendarDate} from '../../utils/dates';
import {CommentActionSheet} from './CommentActionSheet';

export function CommentRow({comment}: {comment: Comment}) {
  const {t} = useTranslation();
  const colors = useColors();
  const members = useCollection('members');
  const member = useCurrentMember();
  const isPending = useIsPending(comment.id);
  const isToday =
    toCalendarDate(useNow()) === toCalendarDate(comment.createdAt);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const authorName = members.get(comment.authorId)?.name ?? '';
  const isAuthor = comment.authorId === member.id;
  const segments = splitIntoSegments(
    parseMentions(comment.text, members.getMany(comment.mentionIds)),
  );

  return (
    <View style={styles.row}>
      <Avatar name={authorName} size={32} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="caption" isMuted style={styles.details}>
            {joinDetails([
              authorName,
              (isToday ? formatTime : formatDateTime)(comment.createdAt),
              comment.editedAt && t('comments.edited'),
            ])}
          </Text>
          {(isAuthor || member.role === 'admin') && (
            <View style={styles.menuButton}>
              <IconButton
                icon={Ellipsis}
                size={18}
                color={colors.mutedText}
                label={t('comments.actions', {name: authorName})}
                onPress={() => setIsMenuOpen(true)}
              />
            </View>
          )}
        </View>
        <Text selectable>
          {segments.map(({text, memberId}, index) =>
            memberId ? (
              <Text key={index} variant="strong" color={colors.accent}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
        {isPending && (
          <View style={styles.pending}>
            <PendingPill />
          </View>
        )}
      </View>
      {isMenuOpen && (
        <CommentActionSheet
          commentId={comment.id}
          canEdit={isAuthor}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md, flexDirection: 'row', gap: spacing.md},
  content: {flex: 1, gap: 1},
  heading: {zIndex: 1, flexDirection: 'row', alignItems: 'flex-start'},
  details: {flex: 1},
  // The touch target overlaps the row's padding, so that it adds no height.
  menuButton: {marginVertical: -13, marginRight: -10},
  pending: {marginTop: spacing.xs, alignSelf: 'flex-start'},
});
