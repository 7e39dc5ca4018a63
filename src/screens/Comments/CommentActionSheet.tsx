import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../components';
import {useDeleteRecord} from '../../hooks';
import {RouteName} from '../../navigation/routeNames';
import {deleteComment} from '../../sync/operations/comments.operations';

interface CommentActionSheetProps {
  commentId: string;
  canEdit: boolean;
  onClose: () => void;
}

export function CommentActionSheet({
  commentId,
  canEdit,
  onClose,
}: CommentActionSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord();

  const confirmDeletion = () =>
    deleteRecord(deleteComment({commentId}), {
      title: t('comments.delete.title'),
      message: t('comments.delete.message'),
    });

  return (
    <ActionSheet
      title={t('comments.field')}
      onClose={onClose}
      actions={[
        canEdit && {
          icon: Pencil,
          label: t('comments.edit'),
          onPress: () =>
            navigation.navigate(RouteName.CommentEdit, {commentId}),
        },
        {
          icon: Trash,
          label: t('comments.delete.action'),
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
