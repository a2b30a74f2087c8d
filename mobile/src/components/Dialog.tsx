import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type Action } from './Button';
import { Stack } from './Layout';
import { Notice } from './Notice';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

interface Props extends OverlayProps {
  body?: string;
  confirm: Action & { kind?: 'main' | 'danger' };
  cancelLabel?: string;
  /** Why confirming failed. */
  error?: string;
}

/** Asks one question, with one way to confirm and one to leave things as they are. */
export function Dialog({
  body,
  confirm,
  cancelLabel,
  error,
  children,
  ...overlay
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Overlay {...overlay} place="centre">
      <Stack gap="sm">
        <Text variant="heading" heading={2}>
          {overlay.title}
        </Text>
        {body !== undefined && <Text tone="inkSoft">{body}</Text>}
      </Stack>
      {children}
      {error !== undefined && <Notice kind="problem" text={error} />}
      <Stack gap="sm">
        <Button {...confirm} />
        <Button
          kind="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={overlay.onClose}
        />
      </Stack>
    </Overlay>
  );
}
