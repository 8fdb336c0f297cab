import './preview.css';

import { crypto } from '../../src/adapters/crypto';
import { images } from '../../src/adapters/images';
import { locale } from '../../src/adapters/locale';
import { getDevApiUrl } from '../getDevApiUrl';
import { DevMenu } from '../menu/DevMenu';
import { camera } from './camera';
import { clock } from './clock';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { createKeyValueStorage } from './keyValueStorage';
import { network } from './network';
import { createNotifications, presentNotification } from './notifications';
import { PdfView } from './PdfView';
import { PreviewBridge } from './PreviewBridge';
import { getPreviewSettings, updatePreviewSettings } from './previewSettings';
import { printer } from './printer';
import { sharing } from './sharing';
import { signInBrowser } from './signInBrowser';

// A browser has no haptic engine; each effect is logged so that a test can observe it.
const logHaptic = (effectName) => console.debug(`haptic: ${effectName}`);

function PreviewAccessory() {
  return (
    <>
      <PreviewBridge />
      <DevMenu />
    </>
  );
}

/** Builds the browser preview's adapters: the device's own where they work, else stand-ins. */
export function createBrowserAdapters() {
  return {
    config: {
      apiUrl: getPreviewSettings().apiUrl ?? getDevApiUrl(location.host),
      storeAccountId: getPreviewSettings().storeAccountId,
    },
    clock,
    devSettings: { get: getPreviewSettings, update: updatePreviewSettings },
    notifications: createNotifications(),
    presentNotification,
    storage: createKeyValueStorage('quitus-storage'),
    secureStore: createKeyValueStorage('quitus-secure-store'),
    haptics: {
      playThreshold: () => logHaptic('threshold'),
      playSuccess: () => logHaptic('success'),
      playSelection: () => logHaptic('selection'),
    },
    camera,
    crypto,
    files,
    images,
    locale,
    network,
    printer,
    sharing,
    signInBrowser,
    DatePicker,
    PdfView,
    RootAccessory: PreviewAccessory,
  };
}
