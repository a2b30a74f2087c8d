import type { ComponentProps, ReactNode } from 'react';
import { Card, Icon, IconDisc, Row, Stack, Text } from '../../components';

interface Props {
  disc: ComponentProps<typeof IconDisc>;
  title: string;
  note: string;
}

export function CardLine({ disc, title, note, opens }: Props & { opens?: boolean }): ReactNode {
  return (
    <Row>
      <IconDisc {...disc} />
      <Stack fill gap="none">
        <Text variant="button">{title}</Text>
        <Text variant="note" tone="inkSoft">
          {note}
        </Text>
      </Stack>
      {opens && <Icon name="chevron-forward" tone="inkSoft" />}
    </Row>
  );
}

export function LinkCard({ onPress, ...line }: Props & { onPress: () => void }): ReactNode {
  return (
    <Card label={`${line.title}. ${line.note}`} onPress={onPress}>
      <CardLine {...line} opens />
    </Card>
  );
}
