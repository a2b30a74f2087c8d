import { App } from '../../mobile/src/App';
import { useEffect, useState, type ReactNode } from 'react';
import type { DemoPerson } from '../accounts/family';
import { handOver } from '../accounts/handOver';
import { PanelFrame } from '../panel/PanelFrame';
import { reportProblem } from '../panel/panelStore';
import { launch } from './launch';
import { setUp, type Setup } from './services';

export function DevApp(): ReactNode {
  const [setup, setSetup] = useState<Setup>();

  useEffect(() => {
    setUp().then(setSetup, reportProblem);
  }, []);

  /** The app is closed while its user changes, and then opened again. */
  async function signInAs(person: DemoPerson): Promise<void> {
    if (!setup) return;
    setSetup(undefined);
    try {
      await handOver(await setup.connection.signInDemo(person), setup.services);
    } catch (error) {
      reportProblem(error);
    }
    // A later task, so that React cannot merge the closing and the opening into no change.
    setTimeout(() => setSetup(setup));
  }

  const app = setup && <App services={setup.services} />;
  return launch.panel ? <PanelFrame onSignIn={signInAs}>{app}</PanelFrame> : app;
}
