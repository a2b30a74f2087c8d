import type { ReactNode } from 'react';
import { Stack, Text, useAnnouncement } from '../../components';
import { themedStyles } from '../../theme';

interface Props {
  eyebrow: string;
  title: string;
  body: string;
}

/** The one question that a step of signing in or onboarding asks. */
export function Prompt({ eyebrow, title, body }: Props): ReactNode {
  useAnnouncement(title);
  return (
    <Stack gap="sm" style={useStyles().prompt}>
      <Text variant="eyebrow" tone="actionInk">
        {eyebrow}
      </Text>
      <Text variant="title" heading={1}>
        {title}
      </Text>
      <Text tone="inkSoft">{body}</Text>
    </Stack>
  );
}

const useStyles = themedStyles(({ space }) => ({ prompt: { paddingVertical: space.sm } }));
