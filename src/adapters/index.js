import { billing } from './billing';
import { camera } from './camera';
import { crypto } from './crypto';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { haptics } from './haptics';
import { images } from './images';
import { locale } from './locale';
import { network } from './network';
import { PdfView } from './PdfView';
import { notifications } from './notifications';
import { printer } from './printer';
import { push } from './push';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { signInBrowser } from './signInBrowser';
import { createStorage } from './storage';

/** Builds the adapters of an iOS or Android device. */
export function createDeviceAdapters({ apiUrl }) {
  return {
    config: { apiUrl },
    clock: { now: () => new Date() },
    storage: createStorage(),
    billing,
    camera,
    crypto,
    files,
    haptics,
    images,
    locale,
    network,
    notifications,
    printer,
    push,
    secureStore,
    sharing,
    signInBrowser,
    DatePicker,
    PdfView,
  };
}
