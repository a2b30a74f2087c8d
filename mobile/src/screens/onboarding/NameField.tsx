import { DISPLAY_NAME_LENGTH } from '@ayah-grove/core/input';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type Draft } from '../../components';

export function NameField({
  draft,
  onSubmit,
}: {
  draft: Draft<string>;
  onSubmit: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Field
      {...draft.field}
      label={t('onboarding.name.label')}
      limit={DISPLAY_NAME_LENGTH.max}
      onSubmitEditing={onSubmit}
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
      autoFocus
    />
  );
}
