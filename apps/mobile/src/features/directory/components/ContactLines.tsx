import type { ReactElement } from 'react';
import { IconLine } from '@/components/ui';
import { mailLink, openLink, phoneLink } from '@/services/links';

type Props = { name: string; phone: string | null; email?: string | null };

/** Tap to call or write. Takes a contact or a customer: `<ContactLines {...contact} />`. */
export function ContactLines({ name, phone, email }: Props): ReactElement {
  return (
    <>
      {phone ? (
        <IconLine
          icon="call-outline"
          text={phone}
          spokenLabel={`Call ${name}, ${phone}`}
          onPress={() => openLink(phoneLink(phone))}
        />
      ) : null}
      {email ? (
        <IconLine
          icon="mail-outline"
          text={email}
          spokenLabel={`Write to ${name}, ${email}`}
          onPress={() => openLink(mailLink(email))}
        />
      ) : null}
    </>
  );
}
