// Runs in the page: draws the corner of a room, larger than the app's limit of 1600 pixels.
function drawRoomPhoto(hue) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 2000, height: 1500 });
  const context = canvas.getContext('2d');
  const fillShape = (color, pathData) => {
    context.fillStyle = color;
    context.fill(new Path2D(pathData));
  };

  fillShape(`hsl(${hue} 24% 86%)`, 'M0 0H2000V1500H0Z');
  fillShape(`hsl(${hue} 20% 76%)`, 'M0 0H560V1020L0 1320Z');
  fillShape('#B98A5E', 'M0 1320L560 1020H2000V1500H0Z');
  fillShape('#FFFFFF', 'M980 200h680v600h-680Z');
  fillShape('#BFDDF2', 'M1015 235h290v530h-290ZM1335 235h290v530h-290Z');
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

let createdPhotoCount = 0;

/** Resolves to `photoCount` distinct JPEG files, in the form that `setFiles` takes. */
async function createPhotos(page, photoCount) {
  const photos = [];
  while (photos.length < photoCount) {
    createdPhotoCount += 1;
    const base64 = await page.evaluate(drawRoomPhoto, createdPhotoCount * 47);
    photos.push({
      name: `photo-${createdPhotoCount}.jpg`,
      mimeType: 'image/jpeg',
      buffer: Buffer.from(base64, 'base64'),
    });
  }
  return photos;
}

module.exports = { createPhotos };
