import type { BoardRow, Group } from '@ayah-grove/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  FieldError,
  Icon,
  IconButton,
  Name,
  Row,
  RowGroup,
  Stack,
  Text,
  useAnnouncement,
} from '../../components';
import { failureMessage, formatNumber } from '../../i18n';
import { themedStyles, useTheme } from '../../theme';
import { useGroupAction } from './useGroupAction';

const FIGURES = [
  { name: 'minutes', icon: 'time', tone: 'actionInk' },
  { name: 'streak', icon: 'flame', tone: 'rewardInk' },
  { name: 'xp', icon: 'star', tone: 'rewardInk' },
] as const;

interface Props {
  group: Group;
  ownId: string;
  /** Puts a remove button in place of each bell. */
  onRemove?: (member: BoardRow) => void;
}

export function Board({ group, ownId, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <View aria-hidden style={styles.legend}>
        <Figures
          minutes={t('groups.board.minutes')}
          streak={t('groups.board.streak')}
          xp={t('groups.board.xp')}
        />
      </View>
      <RowGroup>
        {group.members.map(member => (
          <Member
            key={member.userId}
            groupId={group.id}
            member={member}
            isMe={member.userId === ownId}
            onRemove={onRemove}
          />
        ))}
      </RowGroup>
    </Stack>
  );
}

function Figures(texts: Record<(typeof FIGURES)[number]['name'], string>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.run}>
      {FIGURES.map(({ name, icon, tone }) => (
        <Row key={name} gap="xs">
          <Icon name={icon} tone={tone} size="iconSmall" />
          <Text variant="tag" tone="inkSoft">
            {texts[name]}
          </Text>
        </Row>
      ))}
    </View>
  );
}

type MemberProps = Pick<Props, 'onRemove'> & { groupId: string; member: BoardRow; isMe: boolean };

function Member({ groupId, member, isMe, onRemove }: MemberProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useTheme();
  const nudge = useGroupAction('sendNudge');
  useAnnouncement(nudge.isSuccess ? t('groups.board.sent') : undefined);

  const { userId, displayName: name, minutesToday, streak, weeklyXp: xp, nudgedToday } = member;
  const tags = [isMe && t('groups.you'), member.role === 'owner' && t('groups.owner')].filter(
    Boolean,
  );
  const minutes = t('common.minutes', { count: minutesToday });
  const spoken = [name, ...tags, t('groups.board.spoken', { minutes, streak, xp })].join(', ');

  const control = onRemove ? (
    <IconButton
      kind="bare"
      icon="person-remove-outline"
      tone="slipInk"
      label={t('groups.board.remove', { name })}
      onPress={() => onRemove(member)}
      style={styles.remove}
    />
  ) : (
    // A ticked bell still answers a press, with the reason why there is no second nudge.
    <IconButton
      kind={nudgedToday ? 'bare' : 'wash'}
      icon={nudgedToday ? 'checkmark' : nudge.isPending ? 'ellipsis-horizontal' : 'notifications'}
      tone="actionInk"
      label={t(nudgedToday ? 'groups.board.nudged' : 'groups.board.nudge', { name })}
      aria-busy={nudge.isPending}
      onPress={() => nudge.mutate({ params: { groupId, userId } })}
    />
  );

  return (
    <Stack gap="sm" style={styles.member}>
      <Row gap="sm">
        <Row fill accessible role="img" aria-label={spoken}>
          {!largeText && <Avatar name={name} />}
          <Stack fill gap="xs">
            <View style={[styles.run, styles.naming]}>
              <Name style={styles.name}>{name}</Name>
              <Text variant="note" tone="inkSoft">
                {tags.join(' · ')}
              </Text>
            </View>
            <Figures
              minutes={t('common.min', { count: minutesToday })}
              streak={formatNumber(streak)}
              xp={t('common.xp', { count: xp })}
            />
          </Stack>
        </Row>
        {!isMe && control}
      </Row>
      {nudge.error && !onRemove && <FieldError message={failureMessage(nudge.error.code)} />}
    </Stack>
  );
}

const useStyles = themedStyles(({ colours, space }) => ({
  legend: { paddingHorizontal: space.xs, paddingTop: space.xs },
  run: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  member: { padding: space.md },
  naming: { alignItems: 'baseline', columnGap: space.sm },
  name: { maxWidth: '100%' },
  remove: { backgroundColor: colours.slipWash },
}));
