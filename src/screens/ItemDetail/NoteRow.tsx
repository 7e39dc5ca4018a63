import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar, joinDetails, PendingPill, Text} from '../../components';
import type {GearNote} from '../../domain/notes';
import {useIsPending, useRecord} from '../../hooks';
import {spacing} from '../../theme';
import {formatRelativeDate} from '../../utils/dates';

interface NoteRowProps {
  note: GearNote;
  maxLineCount?: number;
  action?: ReactNode;
}

export function NoteRow({note, maxLineCount, action}: NoteRowProps) {
  const authorName = useRecord('members', note.authorId)?.name ?? '';
  const isPending = useIsPending(note.id);
  return (
    <View style={styles.row}>
      <Avatar name={authorName} size={32} />
      <View accessible style={styles.content}>
        <Text variant="caption" isMuted>
          {joinDetails([authorName, formatRelativeDate(note.createdAt)])}
        </Text>
        <Text selectable numberOfLines={maxLineCount}>
          {note.text}
        </Text>
        {isPending && (
          <View style={styles.pill}>
            <PendingPill />
          </View>
        )}
      </View>
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md, flexDirection: 'row', gap: spacing.md},
  content: {flex: 1, alignItems: 'flex-start', gap: 2},
  pill: {marginTop: spacing.xs},
  action: {marginRight: -spacing.md},
});
