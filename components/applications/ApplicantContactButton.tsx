import { getSignInMethod } from '@harupum/domain/auth';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/common/Button';
import { formatIdentifier } from '@/utils/formatIdentifier';

interface ApplicantContactButtonProps {
  name: string;
  /** A phone number in E.164 or an e-mail address. */
  contact: string;
}

export function ApplicantContactButton({ name, contact }: ApplicantContactButtonProps) {
  const { t } = useTranslation('listings');
  const isPhone = getSignInMethod(contact) === 'phone';
  const formattedContact = formatIdentifier(contact);

  function openContact(): void {
    // Rejects on a device without a dialer or a mail app.
    openURL(`${isPhone ? 'tel' : 'mailto'}:${contact}`).catch(() =>
      toast.error(t('applicants.contactFailed', { contact: formattedContact })),
    );
  }

  return (
    <Button
      variant="tinted"
      compact
      icon={isPhone ? 'call' : 'mail'}
      label={formattedContact}
      accessibilityLabel={t(isPhone ? 'applicants.call' : 'applicants.email', {
        name,
        contact: formattedContact,
      })}
      onPress={openContact}
    />
  );
}
