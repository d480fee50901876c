import { useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import { FormText } from '../ui/FormText';
import { IconButton } from '../ui/IconButton';

type TextProps<Values extends FieldValues, Checked> = ComponentProps<
  typeof FormText<Values, Checked>
>;

export function FormEmail<Values extends FieldValues, Checked>(
  props: Omit<TextProps<Values, Checked>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormText
      label={t('accounts.email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function FormOwnName<Values extends FieldValues, Checked>(
  props: Omit<TextProps<Values, Checked>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormText
      label={t('accounts.name.label')}
      hint={t('accounts.name.hint')}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}

/** `isNew` states the rule, and lets a password manager offer one. */
export function FormPassword<Values extends FieldValues, Checked>({
  isNew,
  ...props
}: TextProps<Values, Checked> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <FormText
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      hint={isNew ? t('accounts.passwordRule') : undefined}
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'accounts.hideTyped' : 'accounts.showTyped')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
