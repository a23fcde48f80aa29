import { useState, type ReactNode } from 'react';
import { FAULT_LABELS, isFaultEnabled, setFaultEnabled, type Fault } from './faults';

const FAULTS = Object.keys(FAULT_LABELS) as Fault[];

interface PreviewFrameProps {
  startsWithSample: boolean;
}

/** An iframe gives the app a phone's window size, and keeps its modals inside the frame. */
export function PreviewFrame({ startsWithSample }: PreviewFrameProps): ReactNode {
  const [launch, setLaunch] = useState({ count: 0, query: startsWithSample ? '&sample' : '' });
  const launchApp = (query: string) => setLaunch({ count: launch.count + 1, query });

  function replaceStudio(query: string): void {
    for (const fault of FAULTS) setFaultEnabled(fault, false);
    launchApp(query);
  }

  return (
    <div className="preview-page">
      <iframe key={launch.count} title="Wareboard" src={`/?app${launch.query}`} />
      <aside key={`controls-${launch.count}`}>
        <h1>Wareboard</h1>
        <p>The phone app, with browser stand-ins for the device. Records stay in this browser.</p>
        <p>Drag a row sideways to scroll it. Hold a Board card to lift it.</p>
        <h2>Studio</h2>
        <button onClick={() => replaceStudio('&sample')}>Load sample studio</button>
        <button onClick={() => replaceStudio('&reset')}>Reset to a fresh install</button>
        <button onClick={() => launchApp('')}>Relaunch the app</button>
        <h2>Simulate</h2>
        {FAULTS.map(fault => (
          <label key={fault}>
            <input
              type="checkbox"
              defaultChecked={isFaultEnabled(fault)}
              onChange={event => setFaultEnabled(fault, event.target.checked)}
            />
            {FAULT_LABELS[fault]}
          </label>
        ))}
      </aside>
    </div>
  );
}
