import type { LeaderboardRow } from '@ayah-grove/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Name, Row, Stack, StarNumber, Text } from '../../components';
import { formatNumber } from '../../i18n';
import { themedStyles, useTheme } from '../../theme';

const STARRED_RANKS = 3;

export function RankRow({ rank, displayName: name, xp, isMe }: LeaderboardRow): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useTheme();
  const spoken = t(isMe ? 'leaderboard.ownRow' : 'leaderboard.row', { rank, name, xp });
  return (
    <Card ground={isMe ? 'actionWash' : 'panel'} style={[styles.card, isMe && styles.own]}>
      <Row accessible role="img" aria-label={spoken} gap="sm">
        <Stack align="center" style={styles.rank}>
          {rank <= STARRED_RANKS && xp > 0 ? (
            <StarNumber value={rank} />
          ) : (
            <Text variant="button" tone="inkSoft">
              {formatNumber(rank)}
            </Text>
          )}
        </Stack>
        {!largeText && <Avatar name={name} />}
        <Row fill wrap gap="none" style={styles.words}>
          <Stack style={styles.name}>
            <Name>{name}</Name>
          </Stack>
          <Text variant="tag" tone="rewardInk">
            {t('common.xp', { count: xp })}
          </Text>
        </Row>
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colours, size, space }) => ({
  card: { padding: space.sm, paddingRight: space.lg },
  own: { borderWidth: size.hairline, borderColor: colours.action },
  rank: { minWidth: size.avatar },
  words: { columnGap: space.sm, paddingLeft: space.xs },
  // The XP drops below a name that it would leave with less than this.
  name: { flexGrow: 1, flexBasis: '50%' },
}));
