import { CENTRAL_HELSINKI, LARGE_FONT_SCALE, type LocationAccess } from '../deviceState';
import { updateDevice, useDeviceStore } from '../deviceStore';
import { getNextMeetupPosition } from './panelRequests';
import { usePanelAction } from './usePanelAction';

const LOCATION_ACCESS_LABELS: Record<LocationAccess, string> = {
  precise: 'Precise',
  approximate: 'Approximate',
  undetermined: 'Not asked yet',
  denied: 'Denied',
  unavailable: 'Turned off',
  timeout: 'No signal',
};

function parsePosition(text: string) {
  const [lat = NaN, lng = NaN] = text.split(',').map(parseFloat);
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) throw new Error('Enter a position such as 60.17, 24.94.');
  return { lat, lng };
}

export function DeviceSection() {
  const { isOffline, fontScale, locationAccess, position } = useDeviceStore();
  const { errorMessage, runAction } = usePanelAction();
  const positionText = `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`;

  return (
    <section>
      <h2>Phone</h2>
      <label className="panel-row">
        Offline
        <input
          type="checkbox"
          checked={isOffline}
          onChange={({ target }) => updateDevice({ isOffline: target.checked })}
        />
      </label>
      <label className="panel-row">
        Large text
        <input
          type="checkbox"
          checked={fontScale > 1}
          onChange={({ target }) => updateDevice({ fontScale: target.checked ? LARGE_FONT_SCALE : 1 })}
        />
      </label>
      <label className="panel-row">
        Location access
        <select
          value={locationAccess}
          onChange={({ target }) => updateDevice({ locationAccess: target.value as LocationAccess })}
        >
          {Object.entries(LOCATION_ACCESS_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      <label className="panel-row">
        Position
        <input
          key={positionText}
          type="text"
          defaultValue={positionText}
          onBlur={({ target }) => runAction(async () => updateDevice({ position: parsePosition(target.value) }))}
        />
      </label>
      <div className="button-grid">
        <button onClick={() => runAction(async () => updateDevice({ position: CENTRAL_HELSINKI }))}>
          Central Helsinki
        </button>
        <button onClick={() => runAction(async () => updateDevice({ position: await getNextMeetupPosition() }))}>
          At my next meetup
        </button>
      </div>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
