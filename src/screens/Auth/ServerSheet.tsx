import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {Button, FormField, Sheet} from '../../components';
import {useAuthContext} from './AuthContext';
import {parseServerUrl} from './serverUrl';

export function ServerSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const {serverUrl, setServerUrl, allowsHttp} = useAuthContext();
  const form = useFormik({
    initialValues: {address: serverUrl},
    validationSchema: object({
      address: string()
        .test(
          'address',
          t('auth.server.invalid'),
          (text = '') => parseServerUrl(text) !== null,
        )
        .test(
          'https',
          t('auth.server.httpsOnly'),
          (text = '') =>
            allowsHttp || !parseServerUrl(text)?.startsWith('http:'),
        ),
    }),
    onSubmit({address}) {
      setServerUrl(parseServerUrl(address) ?? serverUrl);
      onClose();
    },
  });

  return (
    <Sheet title={t('auth.server.title')} onClose={onClose}>
      <FormField
        form={form}
        name="address"
        label={t('auth.server.address')}
        hint={t('auth.server.hint')}
        placeholder="kitcall.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
      />
      <Button label={t('common.save')} onPress={form.submitForm} />
    </Sheet>
  );
}
