import { create } from 'zustand';
import type { StoreMode } from '../standIns/billing';

/** Something that a phone would show outside the app. */
export interface PanelEvent {
  kind: 'Sign-in code' | 'Push' | 'Share' | 'Problem';
  text: string;
}

interface PanelState {
  /** Newest first. */
  events: PanelEvent[];
  storeMode: StoreMode;
}

export const usePanel = create<PanelState>(() => ({ events: [], storeMode: 'grants' }));

export const report = (kind: PanelEvent['kind'], text: string): void =>
  usePanel.setState(({ events }) => ({ events: [{ kind, text }, ...events] }));

export const reportProblem = (error: unknown): void => report('Problem', String(error));
