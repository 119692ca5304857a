import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { parsePreviewOptions } from '@dev/browser/preview-options';
import { createPreviewServices } from '@dev/browser/preview-services';
import { installReactNativeShims } from '@dev/browser/react-native-shims';
import type { FakeServices } from '@dev/fakes/fake-services';

declare global {
  interface Window {
    /** Lets the browser console, scenes and tests inspect the fakes and make them fail. */
    services: FakeServices;
  }
}

/** A reload must keep the changes that were made after the reset. */
function removeResetParameter(): void {
  const url = new URL(location.href);
  url.searchParams.delete('reset');
  history.replaceState(null, '', url);
}

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(new URLSearchParams(location.search));
  removeResetParameter();
  installReactNativeShims(options.fontScale);
  const services = await createPreviewServices(options);
  window.services = services;
  registerRootComponent(() => <App services={services} />);
}

startPreview().catch((error: unknown) => {
  document.body.innerText = String(error);
  throw error;
});
