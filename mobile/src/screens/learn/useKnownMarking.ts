import type { Scope } from '@ayah-grove/core/structure';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LearnerState } from '../../store/learnerStore';
import { changesOf, newDraft, toggled, undoingOf, type Change, type Draft } from './known';

export interface KnownMarking {
  /** Set while the list shows tick boxes. */
  draft?: Draft;
  /** What was just saved, while it can still be undone with one tap. */
  saved?: Draft;
  begin(): void;
  toggle(scopes: Scope[]): void;
  save(): void;
  undo(): void;
  close(): void;
}

export function useKnownMarking({ progress, markKnown }: LearnerState): KnownMarking {
  const [draft, setDraft] = useState<Draft>();
  const [saved, setSaved] = useState<Draft>();
  useFocusEffect(useCallback(() => () => setSaved(undefined), []));

  function finish(changes: Change[], undoable?: Draft): void {
    for (const { scopes, known } of changes) markKnown(scopes, known);
    setDraft(undefined);
    setSaved(undoable);
  }

  return {
    draft,
    saved,
    begin: () => setDraft(newDraft(progress)),
    toggle: useCallback(scopes => setDraft(shown => shown && toggled(shown, scopes)), []),
    save: () => draft && finish(changesOf(draft), draft),
    undo: () => saved && finish(undoingOf(saved)),
    close: () => finish([]),
  };
}
