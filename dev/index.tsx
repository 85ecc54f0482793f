import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import { createRoot } from 'react-dom/client';
import { InteractionManager } from 'react-native';
import { App } from '../App';
import { ControlPanel } from './controlPanel/ControlPanel';
import { NotificationTray } from './controlPanel/NotificationTray';
import { openBrowserPhone } from './preview/browserPhone';
import { createPreviewApi } from './preview/previewApi';

const INTERACTION_DEADLINE_MS = 100;

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (element === null) {
    throw new Error(`The page has no element with the id "${id}"`);
  }
  return element;
}

async function startPreview(): Promise<void> {
  setWasmUrl('/wasm/lottie.wasm');
  // Without a deadline, react-native-web runs the lists' deferred work in idle
  // callbacks, which Chromium can withhold indefinitely after a wheel scroll.
  InteractionManager.setDeadline(INTERACTION_DEADLINE_MS);
  const browserPhone = await openBrowserPhone();
  const { phone } = browserPhone;
  const preview = createPreviewApi(browserPhone);

  createRoot(getElement('app')).render(
    <App adapters={phone.createAdapters()} />,
  );
  if (new URLSearchParams(location.search).get('controls') !== 'hidden') {
    createRoot(getElement('controls')).render(
      <>
        <ControlPanel preview={preview} />
        <NotificationTray scheduler={phone.notificationScheduler} />
      </>,
    );
  }
  window.daybirdPreview = preview;
}

startPreview();
