import type { CreditNote } from '@optical-shop/domain/books';
import { creditNote, noteTitle } from '@optical-shop/domain/documents/credit-note';
import type { Reader, ShopDocument } from '@optical-shop/domain/documents/model';
import { say } from '@optical-shop/domain/messages';
import type { Order } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from '../../context/wording';
import { usePrinter } from '../../hooks/usePrinter';
import { useReader } from '../../hooks/useReader';
import { useShopFormat } from '../../hooks/useShopFormat';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function CreditNoteRow({ order, note }: { order: Order; note: CreditNote }): ReactElement {
  const { t, language } = useTranslation();
  const { money, day } = useShopFormat();
  const { print, share } = usePrinter();
  const name = `${noteTitle(useReader(), note)} ${note.number}`;
  const describe = (reader: Reader): ShopDocument => creditNote(reader, order, note);
  const particulars = [
    day(note.day),
    say(language, `doc_cause_${note.cause}`),
    money(0 - note.total),
  ];
  return (
    <Box className="flex-row items-center gap-2 border-t border-gray-200 pt-2">
      <Box className="flex-1">
        <Text>{name}</Text>
        <Text variant="small" tone="muted" figure>
          {particulars.join(' · ')}
        </Text>
      </Box>
      {Platform.OS !== 'web' && (
        <IconButton
          icon="print-outline"
          label={t('documents.print', { name })}
          onPress={() => print(describe)}
        />
      )}
      <Button
        kind="outline"
        tone="gray"
        icon="document-text-outline"
        label="PDF"
        accessibilityLabel={`${name} PDF`}
        onPress={() => share(describe)}
      />
    </Box>
  );
}
