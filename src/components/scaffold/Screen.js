import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Band, BandOverlap } from './Band';
import { Footer } from './Footer';
import { useScrollProps } from './useScrollProps';

// Room under the caret for the field's border and its error.
const FOCUSED_FIELD_MARGIN = 48;

function Body({ overlap, children }) {
  return (
    <View className="flex-1">
      {/* Pulling the content down reveals this, so the band appears to stretch. */}
      {overlap && <View className="absolute left-0 right-0 top-0 h-1/2 bg-brand" />}
      {children}
    </View>
  );
}

function Content({ overlap, className, children }) {
  return (
    <View className={`gap-2.5 ${overlap ? '' : 'pt-3'} ${className}`}>
      {overlap && <BandOverlap />}
      {children}
    </View>
  );
}

/** Returns the footer's props, and the distance to keep between the keyboard and the caret. */
function useKeyboardOffset() {
  const [footerHeight, setFooterHeight] = useState(0);
  return {
    bottomOffset: footerHeight + FOCUSED_FIELD_MARGIN,
    footerProps: { onLayout: ({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height) },
  };
}

function renderKeyboardAwareScrollView(scrollViewProps) {
  return <KeyboardAwareScrollView {...scrollViewProps} />;
}

/** The band, a keyboard-aware scrolling body and an optional pinned footer. */
export function Screen({
  overlap = false,
  footer,
  onRefresh,
  scroll = true,
  scrollEnabled,
  scrollRef,
  children,
  ...bandProps
}) {
  const { bottomOffset, footerProps } = useKeyboardOffset();
  const scrollProps = useScrollProps({
    overlap,
    hasBottomBar: Boolean(footer || bandProps.large),
    onRefresh,
  });
  return (
    <View className="flex-1 bg-background">
      <Band {...bandProps} />
      <Body overlap={overlap && scroll}>
        {scroll ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={bottomOffset}
            scrollEnabled={scrollEnabled}
            {...scrollProps}
          >
            <Content overlap={overlap} className="grow">
              {children}
            </Content>
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
      </Body>
      {footer && <Footer {...footerProps}>{footer}</Footer>}
    </View>
  );
}

/**
 * A Screen whose body is a FlashList. Props that it does not name go to the list.
 * `hasInputs` keeps the focused input of a row above the keyboard.
 */
export function ListScreen({
  title,
  large,
  leading,
  onBack,
  actions,
  headerContent,
  overlap = false,
  footer,
  onRefresh,
  header,
  empty,
  hasInputs = false,
  ...listProps
}) {
  const { bottomOffset, footerProps } = useKeyboardOffset();
  const keyboardProps = hasInputs
    ? { renderScrollComponent: renderKeyboardAwareScrollView, bottomOffset }
    : { keyboardDismissMode: 'on-drag' };
  const scrollProps = useScrollProps({
    overlap,
    hasBottomBar: Boolean(footer || large),
    onRefresh,
  });
  return (
    <View className="flex-1 bg-background">
      <Band {...{ title, large, leading, onBack, actions, headerContent }} />
      <Body overlap={overlap}>
        <FlashList
          ListHeaderComponent={
            <Content overlap={overlap} className={header ? 'pb-2.5' : ''}>
              {header}
            </Content>
          }
          ListEmptyComponent={empty}
          maintainVisibleContentPosition={{ disabled: true }}
          {...keyboardProps}
          {...scrollProps}
          {...listProps}
        />
      </Body>
      {footer && <Footer {...(hasInputs && footerProps)}>{footer}</Footer>}
    </View>
  );
}
