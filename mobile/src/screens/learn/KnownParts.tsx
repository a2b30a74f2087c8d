import { REVISION_MINUTES, revisionCounts } from '@ayah-grove/core/progress';
import { VERSE_COUNT } from '@ayah-grove/core/structure';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandCard, Button, Emblem, Notice, Stack, Text } from '../../components';
import { useStudyNavigation } from '../../hooks/useStudyNavigation';
import type { LearnerView } from '../../store/learnerStore';
import { countGained, tickOf, WHOLE_QURAN, type Draft } from './known';
import { RowFrame } from './ScopeRow';
import type { KnownMarking } from './useKnownMarking';

export function KnownInvite({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <BrandCard>
      <Stack gap="xs">
        <Text variant="heading" tone="onBrand" heading={2}>
          {t('learn.known.inviteTitle')}
        </Text>
        <Text tone="onBrand">{t('learn.known.inviteBody')}</Text>
      </Stack>
      <Button kind="reward" label={t('learn.known.action')} onPress={onPress} />
    </BrandCard>
  );
}

interface DraftProps {
  draft: Draft;
  marking: KnownMarking;
}

export function WholeQuranRow({ draft, marking }: DraftProps): ReactNode {
  const { t } = useTranslation();
  const verses = t('common.verses', { count: VERSE_COUNT });
  return (
    <RowFrame
      label={`${t('learn.known.whole')}, ${verses}`}
      tick={tickOf(draft.ticks, WHOLE_QURAN)}
      onPress={() => marking.toggle(WHOLE_QURAN)}
    >
      <Emblem size="disc" />
      <Stack fill gap="none">
        <Text variant="button">{t('learn.known.whole')}</Text>
        <Text variant="note" tone="inkSoft">
          {verses}
        </Text>
      </Stack>
    </RowFrame>
  );
}

const countsOf = ({ before, ticks }: Draft) => ({
  gained: countGained(before, ticks),
  lost: countGained(ticks, before),
});

export function SaveKnownButton({
  draft,
  onPress,
}: {
  draft: Draft;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { gained, lost } = countsOf(draft);
  function label(): string {
    if (gained > 0)
      return lost > 0 ? t('learn.known.save') : t('learn.known.mark', { count: gained });
    return lost > 0 ? t('learn.known.unmark', { count: lost }) : t('learn.known.nothing');
  }
  return <Button label={label()} disabled={gained + lost === 0} onPress={onPress} />;
}

export function KnownSaved({ draft, marking }: DraftProps): ReactNode {
  const { t } = useTranslation();
  const { gained, lost } = countsOf(draft);
  const sentences = [
    gained > 0 && t('learn.known.marked', { count: gained }),
    lost > 0 && t('learn.known.unmarked', { count: lost }),
  ];
  return (
    <Notice
      kind="success"
      text={sentences.filter(Boolean).join(' ')}
      action={{ label: t('learn.known.undo'), onPress: marking.undo }}
      onDismiss={marking.close}
    />
  );
}

/** Starts the longest revision that fits the daily goal, if any verse is due. */
export function ReviseNowButton({ progress, now, profile }: LearnerView): ReactNode {
  const { t } = useTranslation();
  const { reviseFor } = useStudyNavigation();
  const count = Math.max(...REVISION_MINUTES.filter(minutes => minutes <= profile.dailyGoalMin));
  if (revisionCounts(progress, now).due === 0) return null;
  return <Button label={t('learn.known.revise', { count })} onPress={() => reviseFor(count)} />;
}
