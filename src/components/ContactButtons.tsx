import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import {useTranslation} from 'react-i18next';
import {buildMailUrl, buildPhoneUrl} from '../domain/crew';
import {Button, ButtonRow} from './Button';
import {openLink} from './openLink';

interface ContactButtonsProps {
  phone: string | null;
  email: string | null;
}

export function ContactButtons({phone, email}: ContactButtonsProps) {
  const {t} = useTranslation();
  if (!phone && !email) {
    return null;
  }
  return (
    <ButtonRow>
      {!!phone && (
        <Button
          isCompact
          variant="secondary"
          icon={Phone}
          label={t('common.call')}
          onPress={() => openLink(buildPhoneUrl(phone))}
        />
      )}
      {!!email && (
        <Button
          isCompact
          variant="secondary"
          icon={Mail}
          label={t('common.sendEmail')}
          onPress={() => openLink(buildMailUrl(email))}
        />
      )}
    </ButtonRow>
  );
}
