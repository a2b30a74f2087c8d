import { GROUP_NAME_LENGTH } from '@ayah-grove/core/input';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type Draft } from '../../components';

interface Props {
  draft: Draft<string>;
  onSubmit: () => void;
}

export function GroupNameField({ draft, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Field
      {...draft.field}
      autoFocus
      autoCapitalize="words"
      enterKeyHint="done"
      label={t('groups.create.label')}
      placeholder={t('groups.create.placeholder')}
      limit={GROUP_NAME_LENGTH.max}
      onSubmitEditing={onSubmit}
    />
  );
}
