import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { SentMail } from '../../hooks/accounts';
import { Notice } from '../ui/Notice';

/** Says where the letter went, which on a server without SMTP is not to an inbox. */
export function MailNotice({ mail }: { mail: SentMail }): ReactElement {
  const { delivery, email, only_if_known } = mail;
  const { t } = useTranslation();
  return (
    <Notice
      tone={delivery === 'smtp' ? 'emerald' : 'blue'}
      message={t(`accounts.mailed.${only_if_known ? 'ifKnown' : delivery}`, { email })}
    />
  );
}
