import './preview.css';

import { crypto } from '../../src/adapters/crypto';
import { images } from '../../src/adapters/images';
import { locale } from '../../src/adapters/locale';
import { getDevApiUrl } from '../getDevApiUrl';
import { camera } from './camera';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { createKeyValueStorage } from './keyValueStorage';
import { network } from './network';
import { PdfView } from './PdfView';
import { PreviewBridge } from './PreviewBridge';
import { getPreviewSettings } from './previewSettings';
import { printer } from './printer';
import { sharing } from './sharing';
import { signInBrowser } from './signInBrowser';

// A browser has no haptic engine; each effect is logged so that a test can observe it.
const logHaptic = (effectName) => console.debug(`haptic: ${effectName}`);

/** Builds the browser preview's adapters: the device's own where they work, else stand-ins. */
export function createBrowserAdapters() {
  return {
    config: {
      apiUrl: getPreviewSettings().apiUrl ?? getDevApiUrl(location.host),
      storeAccountId: getPreviewSettings().storeAccountId,
    },
    clock: { now: () => new Date(Date.now() + (getPreviewSettings().clockOffsetMs ?? 0)) },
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
    RootAccessory: PreviewBridge,
  };
}
