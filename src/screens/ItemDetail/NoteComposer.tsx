import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Composer} from '../../components';
import {useDiscardGuard, useEnqueue} from '../../hooks';
import {createNote} from '../../sync/operations/notes.operations';
import {generateId} from '../../utils/ids';
import {buildOptionalText, MAX_TEXT_LENGTH} from '../../utils/validation';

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
    <Composer
      label={t('inventory.notes.new')}
      sendLabel={t('inventory.notes.add')}
      placeholder={t('inventory.notes.placeholder')}
      value={form.values.text}
      error={form.errors.text}
      autoFocus={autoFocus}
      canSend={hasText && !form.isSubmitting}
      onChangeText={form.handleChange('text')}
      onSend={form.submitForm}
    />
  );
}
