import { useEffect, useState, type ReactElement, type RefObject } from 'react';
import type { LocalNotification } from '@/domain/local-notification';
import type { NotificationPermission } from '@/platform/notifier';
import type { PreviewControls } from '../preview-controls';
import { parsePreviewOptions, PERMISSIONS, PURCHASE_RESULTS } from '../preview-options';
import { Checkbox, Select } from './Fields';

type DeviceState = {
  controls: PreviewControls;
  permission: NotificationPermission;
  notifications: LocalNotification[];
};

const POLL_INTERVAL_MILLISECONDS = 500;
const timeFormat = new Intl.DateTimeFormat('en', {
  month: 'short',
  day: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

export function DeviceSection({ frameRef }: { frameRef: RefObject<HTMLIFrameElement | null> }): ReactElement | null {
  const [state, setState] = useState<DeviceState>();

  useEffect(() => {
    const timer = setInterval(async () => {
      const controls = frameRef.current?.contentWindow?.previewControls;
      if (!controls) return;
      setState({
        controls,
        permission: await controls.notifier.permission(),
        notifications: await controls.notifier.getPending(),
      });
    }, POLL_INTERVAL_MILLISECONDS);
    return () => clearInterval(timer);
  }, [frameRef]);

  if (!state) return null;
  const { controls, permission, notifications } = state;
  const { clock, network, appStore, notifier, sqliteDriver } = controls;
  const options = parsePreviewOptions(location.search);

  function changePermission(value: NotificationPermission): void {
    notifier.setPermission(value);
    // A user changes the permission in the system settings, then returns to the app.
    clock.resync();
  }

  return (
    <section>
      <h2>Device</h2>
      <label>
        Clock
        <input
          type="datetime-local"
          defaultValue={options.now}
          onChange={({ target }) => target.value && clock.setNow(target.value)}
        />
      </label>
      <Checkbox label="Offline" defaultValue={options.offline} onChange={(value) => (network.isOffline = value)} />
      <Checkbox
        label="Saving fails"
        defaultValue={false}
        onChange={(value) => (value ? sqliteDriver.failWrites() : sqliteDriver.allowWrites())}
      />
      <Select
        label="Purchase result"
        values={PURCHASE_RESULTS}
        defaultValue={options.purchaseResult}
        onChange={appStore.setPurchaseResult}
      />
      <Select
        key={permission}
        label="Notifications"
        values={PERMISSIONS}
        defaultValue={permission}
        onChange={changePermission}
      />
      <h2>Pending notifications ({notifications.length})</h2>
      {notifications.map(({ id, at, title, body }) => (
        <button key={id} className="notification" onClick={() => notifier.pressNotification(id)}>
          <time>{timeFormat.format(at)}</time>
          <strong>{title}</strong>
          {body}
        </button>
      ))}
    </section>
  );
}
