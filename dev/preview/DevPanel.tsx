import { useEffect, useReducer, type ReactElement } from 'react';

import { SCENARIOS } from '../scenarios';
import type { PreviewPlatform } from './createPreviewPlatform';
import {
  getOutcome,
  OUTCOME_NAMES,
  OUTCOME_VALUES,
  setOutcome,
  type OutcomeName,
} from './outcomes';

const REFRESH_INTERVAL_MS = 500;

const OUTCOME_LABELS: Record<OutcomeName, string> = {
  store: 'Store answer',
  purchase: 'Store account',
  notifications: 'System permission',
  prompt: 'Permission prompt',
  photo: 'Photo picker',
  database: 'Database',
  archive: 'Reading a zip',
  fontScale: 'Text size',
};

function changeOutcome(name: OutcomeName, value: string): void {
  setOutcome(name, value);
  if (name === 'fontScale' || value === 'unopenable' || value === 'newer') location.reload();
  // On a phone these change outside the app, which notices on its return to the foreground.
  if (name === 'purchase' || name === 'notifications')
    document.dispatchEvent(new Event('visibilitychange'));
}

export function DevPanel({
  platform: { billing, notifications },
}: {
  platform: PreviewPlatform;
}): ReactElement {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const scheduled = notifications.listScheduled();

  return (
    <>
      <h2>Scenarios (replace the preview’s data)</h2>
      <div>
        {Object.entries(SCENARIOS).map(([name, { label }]) => (
          <button key={name} onClick={() => location.assign(`?scenario=${name}`)}>
            {label}
          </button>
        ))}
      </div>
      <h2>Stand-ins</h2>
      {OUTCOME_NAMES.map((name) => (
        <label key={name}>
          {OUTCOME_LABELS[name]}
          <select
            value={getOutcome(name)}
            onChange={(event) => {
              changeOutcome(name, event.target.value);
              refresh();
            }}
          >
            {OUTCOME_VALUES[name].map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      <div>
        <button onClick={billing.approvePurchase}>Approve purchase</button>
        <button onClick={billing.refundPurchase}>Refund</button>
      </div>
      <h2>Scheduled notifications: {scheduled.length}</h2>
      {scheduled.map(({ id, title, body, fireAt }) => (
        <button key={id} onClick={() => notifications.press(id)}>
          {`${new Date(fireAt).toLocaleString()}: ${title}. ${body}`}
        </button>
      ))}
    </>
  );
}
