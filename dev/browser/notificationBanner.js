import { getPreviewSettings } from './previewSettings';

const BANNER_DURATION_MS = 8000;

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

/** Shows what the system would: a banner above the app, which calls `onPress` when tapped. */
export function showBanner({ title, body }, onPress) {
  if (getPreviewSettings().areBannersHidden) return;
  const banner = createElement('button', { className: 'notification-banner' });
  banner.dataset.testid = 'system-notification';
  banner.append(
    createElement('strong', { textContent: title }),
    createElement('span', { textContent: body }),
  );
  banner.addEventListener('click', () => {
    banner.remove();
    onPress();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export function removeBanners() {
  document.querySelectorAll('.notification-banner').forEach((banner) => banner.remove());
}
