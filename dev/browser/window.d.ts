import type { FakeServices } from '@dev/fakes/fake-services';

declare global {
  interface Window {
    /** Lets the browser console, scenes and tests inspect the fakes and make them fail. */
    services: FakeServices;
  }
}
