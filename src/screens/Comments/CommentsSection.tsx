import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {SectionHeader} from '../../components';
import type {CommentParent} from '../../domain/comments';
import {RouteName} from '../../navigation/routeNames';
import {CommentsCard} from './CommentsCard';
import {useComments} from './useComments';

const PREVIEW_COUNT = 5;

/** The latest comments of a shoot, task or repair ticket, with a link to the whole thread. */
export function CommentsSection({parentType, parentId}: CommentParent) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const comments = useComments(parentId);
  const seeAllAction = {
    label: t('comments.seeAll', {count: comments.length}),
    onPress: () =>
      navigation.navigate(RouteName.CommentThread, {parentType, parentId}),
  };
  return (
    <>
      <SectionHeader
        title={t('comments.title')}
        action={comments.length > PREVIEW_COUNT ? seeAllAction : undefined}
      />
      <CommentsCard comments={comments.slice(-PREVIEW_COUNT)} />
    </>
  );
}
