import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface Props<Person> {
  message: string;
  people: readonly Person[];
  /** What tells them apart. Blank ones are left out. */
  particulars: (person: Person) => (string | null)[];
  onChoose: (person: Person) => void;
}

/** Shows who has this name already, while someone is being added. It never blocks the save. */
export function NamesakeHint<Person extends { id: string; name: string; active: boolean }>({
  message,
  people,
  particulars,
  onChoose,
}: Props<Person>): ReactElement | null {
  const { t } = useTranslation();
  if (people.length === 0) return null;
  return (
    <Notice tone="blue" message={message}>
      {people.map((person) => {
        const line = [
          person.name,
          ...particulars(person),
          !person.active && t('customers.inactive'),
        ]
          .filter(Boolean)
          .join(' · ');
        return (
          <Box key={person.id} className="flex-row items-center gap-3">
            <Text variant="small" className="flex-1">
              {line}
            </Text>
            <Button
              kind="outline"
              label={t('customers.namesakes.use')}
              accessibilityLabel={`${t('customers.namesakes.use')}: ${line}`}
              onPress={() => onChoose(person)}
            />
          </Box>
        );
      })}
    </Notice>
  );
}
