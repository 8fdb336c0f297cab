/** The texts that iOS shows in its permission prompts, by language. */
module.exports = {
  en: {
    NSCameraUsageDescription:
      'Quitus uses the camera to photograph rooms and meters for your inspection reports.',
    NSPhotoLibraryUsageDescription: 'Quitus adds the photos you choose to your inspection reports.',
  },
  fr: {
    NSCameraUsageDescription:
      'Quitus utilise l’appareil photo pour photographier les pièces et les compteurs de vos états des lieux.',
    NSPhotoLibraryUsageDescription:
      'Quitus ajoute les photos que vous choisissez à vos états des lieux.',
  },
};
