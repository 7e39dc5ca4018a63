import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {
  Button,
  Card,
  FormField,
  Notice,
  Screen,
  showToast,
} from '../../components';
import {useCurrentMember, useDiscardGuard, useSession} from '../../hooks';
import {updateProfile} from '../../services/account.api';
import {pickChanges, trimToNull, withFormErrors} from '../../utils/forms';
import {buildOptionalText, buildRequiredText} from '../../utils/validation';

interface ProfileValues {
  name: string;
  jobTitle: string;
}

function toProfileFields({name, jobTitle}: ProfileValues) {
  return {name: name.trim(), jobTitle: trimToNull(jobTitle)};
}

export function ProfileEditScreen() {
  const {t} = useTranslation();
  const {api, engine} = useSession();
  const {name, jobTitle} = useCurrentMember();

  const form = useFormik<ProfileValues>({
    initialValues: {name, jobTitle: jobTitle ?? ''},
    validationSchema: object({
      name: buildRequiredText(t),
      jobTitle: buildOptionalText(t),
    }),
    onSubmit: withFormErrors(async values => {
      await updateProfile(
        api,
        pickChanges(
          toProfileFields(form.initialValues),
          toProfileFields(values),
        ),
      );
      await engine.pull();
      showToast(t('settings.profile.saved'));
      leave();
    }),
  });
  const leave = useDiscardGuard(form.dirty);

  return (
    <Screen
      title={t('settings.profile.edit')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }>
      {!!form.status && <Notice tone="danger" text={form.status} />}
      <Card>
        <FormField
          form={form}
          name="name"
          label={t('auth.name')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <FormField
          form={form}
          name="jobTitle"
          label={t('settings.profile.jobTitle')}
          hint={t('settings.profile.jobTitleHint')}
        />
      </Card>
    </Screen>
  );
}
