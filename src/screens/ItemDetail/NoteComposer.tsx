import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Button, TextField} from '../../components';
import {useDiscardGuard, useEnqueue} from '../../hooks';
import {createNote} from '../../sync/operations/notes.operations';
import {generateId} from '../../utils/ids';
import {buildOptionalText, MAX_TEXT_LENGTH} from '../../utils/validation';

const MAX_VISIBLE_LINE_COUNT = 5;

export function NoteComposer({
  itemId,
  autoFocus,
}: {
  itemId: string;
  autoFocus?: boolean;
}) {
  const {t} = useTranslation();
  const enqueue = useEnqueue();
  const form = useFormik({
    initialValues: {text: ''},
    validationSchema: object({text: buildOptionalText(t, MAX_TEXT_LENGTH)}),
    async onSubmit({text}, {resetForm}) {
      if (
        await enqueue(createNote({id: generateId(), itemId, text: text.trim()}))
      ) {
        resetForm();
      }
    },
  });
  const hasText = form.values.text.trim() !== '';
  useDiscardGuard(hasText);

  return (
    <>
      <TextField
        label={t('inventory.notes.new')}
        placeholder={t('inventory.notes.placeholder')}
        value={form.values.text}
        error={form.errors.text}
        onChangeText={form.handleChange('text')}
        autoFocus={autoFocus}
        multiline
        numberOfLines={MAX_VISIBLE_LINE_COUNT}
      />
      <Button
        label={t('inventory.notes.add')}
        isDisabled={!hasText || form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
