import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { parsePreviewOptions } from '@dev/browser/preview-options';
import { createPreviewServices } from '@dev/browser/preview-services';
import { installReactNativeShims } from '@dev/browser/react-native-shims';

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
