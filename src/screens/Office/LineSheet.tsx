import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Button, ButtonRow, FormField, Sheet} from '../../components';
import type {PricedLine} from '../../domain/totals';
import {spacing} from '../../theme';
import {getCurrencySymbol} from '../../utils/numbers';
import {FieldRow} from './FieldRow';
import {buildLineSchema, toLine, toLineValues} from './pricingForm';
import {useSheetDiscardGuard} from './useSheetDiscardGuard';

interface LineSheetProps {
  /** Undefined for a new custom line. */
  line: PricedLine | undefined;
  currency: string;
  onSave: (line: PricedLine) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function LineSheet({
  line,
  currency,
  onSave,
  onRemove,
  onClose,
}: LineSheetProps) {
  const {t} = useTranslation();
  const form = useFormik({
    initialValues: toLineValues(line),
    validationSchema: buildLineSchema(t),
    onSubmit: values => onSave(toLine(values, line?.itemId ?? null)),
  });

  const {isVisible, dismissSheet} = useSheetDiscardGuard(form.dirty, onClose);
  if (!isVisible) {
    return null;
  }

  return (
    <Sheet
      title={t(line ? 'office.lines.edit' : 'office.lines.custom')}
      onClose={dismissSheet}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}>
        <FormField form={form} name="label" label={t('office.lines.label')} />
        <FormField
          form={form}
          name="unitPrice"
          label={t('office.lines.unitPrice')}
          keyboardType="decimal-pad"
          placeholder="0"
          suffix={getCurrencySymbol(currency)}
          selectTextOnFocus
        />
        <FieldRow>
          <FormField
            form={form}
            name="qty"
            label={t('office.lines.quantity')}
            keyboardType="number-pad"
            selectTextOnFocus
          />
          <FormField
            form={form}
            name="days"
            label={t('office.lines.days')}
            keyboardType="number-pad"
            selectTextOnFocus
          />
        </FieldRow>
      </ScrollView>
      <ButtonRow>
        {line && (
          <Button
            variant="danger"
            label={t('common.remove')}
            onPress={onRemove}
          />
        )}
        <Button
          label={t(line ? 'common.done' : 'office.lines.add')}
          isDisabled={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({fields: {gap: spacing.md}});
