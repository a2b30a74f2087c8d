import {
  REVISION_MINUTES,
  revisionCounts,
  weakRevision,
  type Progress,
} from '@ayah-grove/core/progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Text, Touchable } from '../../components';
import { useStudyNavigation } from '../../hooks/useStudyNavigation';
import { themedStyles } from '../../theme';
import { CardLine, LinkCard } from './CardLine';

export function RevisionCards({ progress, now }: { progress: Progress; now: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { reviseWeak, reviseFor } = useStudyNavigation();
  const { weak, due } = revisionCounts(progress, now);
  const title = t('home.weak.title');
  return (
    <>
      {weak > 0 ? (
        <LinkCard
          disc={{ name: 'flag', fill: 'slipWash', tone: 'slipInk' }}
          title={title}
          note={t('home.weak.count', { count: weak })}
          onPress={reviseWeak}
        />
      ) : weakRevision(progress, now).length > 0 ? (
        <LinkCard
          disc={{ name: 'flag-outline' }}
          title={title}
          note={t('home.weak.recovered')}
          onPress={reviseWeak}
        />
      ) : (
        <Card>
          <CardLine
            disc={{ name: 'flag-outline', fill: 'well', tone: 'inkSoft' }}
            title={title}
            note={t('home.weak.none')}
          />
        </Card>
      )}
      {due > 0 && (
        <Card>
          <CardLine
            disc={{ name: 'time', fill: 'rewardWash', tone: 'rewardInk' }}
            title={t('home.due.title')}
            note={t('home.due.count', { count: due })}
          />
          <Row wrap gap="sm">
            {REVISION_MINUTES.map(count => (
              <Touchable
                key={count}
                label={t('home.due.spoken', { count })}
                onPress={() => reviseFor(count)}
                style={styles.time}
              >
                <Text variant="tag" tone="actionInk">
                  {t('common.min', { count })}
                </Text>
              </Touchable>
            ))}
          </Row>
        </Card>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colours, radius, size, space }) => ({
  time: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: size.outline,
    borderColor: colours.action,
    backgroundColor: colours.actionWash,
  },
}));
