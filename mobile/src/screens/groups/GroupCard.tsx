import type { GroupSummary } from '@ayah-grove/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Icon, Name, Row, Stack, Text } from '../../components';
import { themedStyles } from '../../theme';

interface Props {
  group: GroupSummary;
  onPress: () => void;
}

export function GroupCard({ group, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const facts = [
    t('groups.members', { count: group.memberCount }),
    ...(group.role === 'owner' ? [t('groups.owner')] : []),
  ];
  return (
    <Card label={[group.name, ...facts].join(', ')} onPress={onPress}>
      <Row>
        <Stack fill gap="sm">
          <Name variant="heading">{group.name}</Name>
          <Row wrap gap="sm">
            <Row gap="none">
              {group.memberNames.map((name, place) => (
                <Avatar key={place} name={name} style={[styles.face, place > 0 && styles.tucked]} />
              ))}
            </Row>
            <Text variant="note" tone="inkSoft">
              {facts.join(' · ')}
            </Text>
          </Row>
        </Stack>
        <Icon name="chevron-forward" tone="inkSoft" />
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colours, space }) => ({
  face: { borderWidth: space.xs / 2, borderColor: colours.panel },
  tucked: { marginLeft: -space.sm },
}));
