const STEPS_PER_DRAG = 12;
const SIGNATURE_POINT_COUNT = 48;

async function getVisibleBox(locator) {
  // Hovering waits until the element is visible, has stopped moving and is not covered.
  await locator.hover();
  return locator.boundingBox();
}

/** Drags from near the left edge of `locator` by `distance` points, and by default releases. */
async function dragRight(locator, { distance = 260, release = true } = {}) {
  const { mouse } = locator.page();
  const box = await getVisibleBox(locator);
  const startX = box.x + 24;
  const y = box.y + box.height / 2;

  await mouse.move(startX, y);
  await mouse.down();
  await mouse.move(startX + distance, y, { steps: STEPS_PER_DRAG });
  if (release) {
    await mouse.up();
  }
}

/** Draws a looping stroke across the middle of `locator`. */
async function drawSignature(locator) {
  const { mouse } = locator.page();
  const box = await getVisibleBox(locator);

  function moveToProgress(progress) {
    const angle = progress * Math.PI * 10;
    const amplitude = 0.22 * (1 - 0.7 * progress);
    return mouse.move(
      box.x + box.width * (0.2 + 0.6 * progress - 0.05 * Math.sin(angle)),
      box.y + box.height * (0.45 + amplitude * Math.cos(angle)),
    );
  }

  await moveToProgress(0);
  await mouse.down();
  for (let pointIndex = 1; pointIndex <= SIGNATURE_POINT_COUNT; pointIndex += 1) {
    await moveToProgress(pointIndex / SIGNATURE_POINT_COUNT);
  }
  await mouse.up();
}

module.exports = { dragRight, drawSignature };
