import { LONGEST_PASTE, type Pasted } from '@optical-shop/domain/prescription-paste/read-pasted';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Box } from '../ui/Box';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';

interface Props {
  text: string;
  reading: Pasted;
  onChange: (text: string) => void;
}

const LONGEST_QUOTE = 60;

/** The pasted text stays in view, to check the grid against. */
export function PasteBox({ text, reading, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { values, unread, assumed } = reading;
  const isRead = Object.keys(values).length > 0;
  const pieces = unread.map(
    (piece) => `“${piece.length > LONGEST_QUOTE ? `${piece.slice(0, LONGEST_QUOTE)}…` : piece}”`,
  );
  const doubts = [
    ...(isRead ? [] : [t('prescriptions.paste.nothing')]),
    ...(isRead && pieces.length > 0
      ? [t('prescriptions.paste.unread', { pieces: pieces.join(', ') })]
      : []),
    ...assumed.map((assumption) => t(`prescriptions.paste.assumed.${assumption}`)),
  ];
  return (
    <Box className="gap-2">
      <TextField
        label={t('prescriptions.paste.label')}
        placeholder="OD -2.25 -0.75 x 180  OS -2.00 DS  ADD +1.50  PD 63"
        multiline
        autoFocus={text === ''}
        autoCorrect={false}
        value={text}
        error={
          text.length > LONGEST_PASTE
            ? t('prescriptions.paste.tooLong', { limit: LONGEST_PASTE })
            : undefined
        }
        onChange={onChange}
      />
      {text.trim() !== '' &&
        (doubts.length > 0 ? (
          <Notice tone="amber" message={doubts.join('\n')} />
        ) : (
          <Notice tone="emerald" message={t('prescriptions.paste.allRead')} />
        ))}
    </Box>
  );
}
