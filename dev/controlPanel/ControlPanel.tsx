import { type ReactElement, useEffect, useReducer, useState } from 'react';
import type { PreviewApi } from '../preview/previewApi';
import { type Control, getControlGroups } from './controls';

const REFRESH_INTERVAL_MS = 500;

interface PanelProps {
  preview: PreviewApi;
}

function ControlInput({ control }: { control: Control }): ReactElement {
  if (control.kind === 'action') {
    return (
      <button disabled={control.isDisabled} onClick={control.run}>
        {control.label}
      </button>
    );
  }
  return (
    <label>
      <input
        type="checkbox"
        checked={control.isChecked}
        onChange={event => control.setChecked(event.target.checked)}
      />
      {control.label}
    </label>
  );
}

/** The fakes are mutable objects, so this rereads them on an interval and after each change. */
function PanelContent({ preview }: PanelProps): ReactElement {
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <div className="panel-content" onChange={refresh}>
      {Object.entries(getControlGroups(preview)).map(([title, controls]) => (
        <fieldset key={title}>
          <legend>{title}</legend>
          {controls.map(control => (
            <ControlInput key={control.label} control={control} />
          ))}
        </fieldset>
      ))}
      <fieldset>
        <legend>Device time</legend>
        {new Date(preview.phone.clock.getTime()).toLocaleString()}
      </fieldset>
    </div>
  );
}

/** A strip above the app. Opening it shrinks the app, so it covers no control. */
export function ControlPanel({ preview }: PanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <details
      className="panel"
      onToggle={event => setIsOpen(event.currentTarget.open)}
    >
      <summary>Preview controls</summary>
      {isOpen && <PanelContent preview={preview} />}
    </details>
  );
}
