/** Runs in the page. Scales the text on screen, and the text that mounts until the next call. */
function scaleText(fontScale) {
  const STYLE_RULE = `[data-scaled-text] {
    font-size: var(--scaled-font-size) !important;
    line-height: var(--scaled-line-height) !important;
  }`;

  // react-native-web drops both scaling props, so they are read from the element's components.
  function getScalingProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey]?.return;
    while (fiber && typeof fiber.type !== 'string') {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps;
      fiber = fiber.return;
    }
    return null;
  }

  function scaleElement(element) {
    const props = getScalingProps(element);
    if (!props || props.allowFontScaling === false) return;
    const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier);
    const scaleLength = (length) =>
      length === 'normal' ? length : `${parseFloat(length) * multiplier}px`;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight));
    element.toggleAttribute('data-scaled-text', true);
  }

  function scaleNewElements() {
    document.querySelectorAll('body :not([data-scaled-text])').forEach(scaleElement);
  }

  window.stopTextScaling?.();
  const style = Object.assign(document.createElement('style'), { textContent: STYLE_RULE });
  document.head.append(style);
  const observer = new MutationObserver(scaleNewElements);
  observer.observe(document.body, { childList: true, subtree: true });
  scaleNewElements();

  window.stopTextScaling = () => {
    observer.disconnect();
    style.remove();
    for (const element of document.querySelectorAll('[data-scaled-text]')) {
      element.removeAttribute('data-scaled-text');
    }
  };
}

/** Emulates the phone's text size setting, which a browser lacks. A `fontScale` of 1.3 is 130%. */
async function setFontScale(page, fontScale) {
  await page.evaluate((value) => window.preview.setFontScale(value), fontScale);
  await page.evaluate(scaleText, fontScale);
}

module.exports = { setFontScale };
