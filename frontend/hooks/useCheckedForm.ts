import { zodResolver } from '@hookform/resolvers/zod';
import { describeIssue } from '@optical-shop/domain/messages';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { currentLanguage } from '../services/language';

/** A field that the schema requires may still start out blank. */
type Defaults<Values> = { [Name in keyof Values]?: Values[Name] | null };

/** A form checked by the schema that the server uses, with its complaints in the app's language. */
export function useCheckedForm<Values extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Values>,
  defaults: NoInfer<Defaults<Values>>,
): UseFormReturn<Values, unknown, Checked> {
  return useForm<Values, unknown, Checked>({
    defaultValues: defaults as DefaultValues<Values>,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, currentLanguage()) }),
  });
}
