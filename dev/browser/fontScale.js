import { Dimensions } from 'react-native';

let fontScale = 1;

// react-native-web rebuilds its dimensions on each resize, always with a fontScale of 1.
Dimensions.addEventListener('change', (dimensions) => {
  dimensions.window.fontScale = fontScale;
});

/** Sets the `fontScale` that useWindowDimensions reports. The size of the text does not change. */
export function setFontScale(scale) {
  fontScale = scale;
  window.visualViewport.dispatchEvent(new Event('resize'));
}
