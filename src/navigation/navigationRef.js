import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen, such as from a tapped notification. */
export const navigationRef = createNavigationContainerRef();
