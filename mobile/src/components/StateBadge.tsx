import type { VerseState } from '@ayah-grove/core/progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from './Icon';
import { Pill, type PillKind } from './Pill';

const LOOKS: Record<VerseState, { icon: IconName; kind: PillKind }> = {
  new: { icon: 'ellipse-outline', kind: 'plain' },
  learning: { icon: 'contrast', kind: 'reward' },
  memorised: { icon: 'checkmark-circle', kind: 'action' },
  weak: { icon: 'flag', kind: 'slip' },
};

export function StateBadge({ state }: { state: VerseState }): ReactNode {
  const { t } = useTranslation();
  return <Pill {...LOOKS[state]} text={t(`common.verseState.${state}`)} />;
}
