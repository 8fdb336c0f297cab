import { getPreviewSettings } from './previewSettings';

export const clock = {
  now: () => new Date(Date.now() + (getPreviewSettings().clockOffsetMs ?? 0)),
};
