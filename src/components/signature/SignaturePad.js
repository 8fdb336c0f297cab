import { memo, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../theme/ThemeProvider';
import { LinkButton } from '../Button';
import { Card, Divider } from '../Card';
import { Text } from '../Text';
import { buildStrokePath, getInkBounds, isSignature } from './strokes';

const STROKE_WIDTH = 2.5;
const EXPORT_SIZE = { width: 480, height: 200 };
const EXPORT_MARGIN = 6;

const Stroke = memo(function Stroke({ points, color }) {
  return (
    <Path
      d={buildStrokePath(points)}
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
});

function renderPngBase64(svg) {
  return new Promise((resolve, reject) => {
    // Without a size, iOS exports the area that it last drew, and gives nothing if it drew none.
    svg.toDataURL(
      (base64) => (base64 ? resolve(base64) : reject(new Error('toDataURL returned no PNG data'))),
      EXPORT_SIZE,
    );
  });
}

/** An invisible copy, cropped to the strokes and in dark ink whatever the theme. */
function ExportCanvas({ ref, strokes }) {
  const colors = useColors();
  const { x, y, width, height } = getInkBounds(strokes, EXPORT_MARGIN);
  return (
    <View aria-hidden pointerEvents="none" collapsable={false} className="absolute opacity-0">
      <Svg ref={ref} {...EXPORT_SIZE} viewBox={`${x} ${y} ${width} ${height}`}>
        {strokes.map((points, index) => (
          <Stroke key={index} points={points} color={colors.ink} />
        ))}
      </Svg>
    </View>
  );
}

/**
 * `ref` offers clear() and exportPng(), which resolves to base64. `onChange` reports whether the
 * pad holds a signature, and `onDrawingChange` lets the screen stop scrolling during a stroke.
 */
export function SignaturePad({ ref, caption, height = 240, onChange, onDrawingChange }) {
  const { t } = useTranslation();
  const colors = useColors();
  const exportRef = useRef(null);
  const gesture = useRef(null);
  const [strokes, setStrokes] = useState([]);
  const [activeStroke, setActiveStroke] = useState(null);

  function replaceStrokes(nextStrokes) {
    setStrokes(nextStrokes);
    onChange?.(isSignature(nextStrokes));
  }

  useImperativeHandle(ref, () => ({
    clear: () => replaceStrokes([]),
    exportPng: () => renderPngBase64(exportRef.current),
  }));

  // Android's locationX and locationY jump when the finger leaves the pad; page coordinates do not.
  function extendStroke({ nativeEvent }) {
    const { originX, originY, points } = gesture.current;
    gesture.current.points = [
      ...points,
      { x: nativeEvent.pageX - originX, y: nativeEvent.pageY - originY },
    ];
    setActiveStroke(gesture.current.points);
  }

  function startStroke(event) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    gesture.current = { originX: pageX - locationX, originY: pageY - locationY, points: [] };
    extendStroke(event);
    onDrawingChange?.(true);
    // True keeps Android's native scroll view from taking the touch.
    return true;
  }

  function endStroke() {
    replaceStrokes([...strokes, gesture.current.points]);
    setActiveStroke(null);
    onDrawingChange?.(false);
  }

  const shownStrokes = activeStroke ? [...strokes, activeStroke] : strokes;
  const isTooShort = strokes.length > 0 && !activeStroke && !isSignature(strokes);
  return (
    <Card padded={false} className="overflow-hidden">
      {strokes.length > 0 && <ExportCanvas ref={exportRef} strokes={strokes} />}
      <View pointerEvents="none" className="absolute bottom-4 left-6 right-6 gap-2">
        <Divider className="bg-strong" />
        <Text variant="secondary" color={isTooShort ? 'late' : 'muted'} numberOfLines={2}>
          {isTooShort ? t('signature.tooShort') : caption}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('signature.pad')}
        testID="signature-pad"
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startStroke}
        onResponderMove={extendStroke}
        onResponderRelease={endStroke}
        onResponderTerminate={endStroke}
        className="touch-none select-none"
        style={{ height }}
      >
        <View pointerEvents="none" className="flex-1 items-center justify-center">
          {shownStrokes.length === 0 ? (
            <Text color="muted" className="pb-6">
              {t('signature.prompt')}
            </Text>
          ) : (
            <Svg width="100%" height={height}>
              {shownStrokes.map((points, index) => (
                <Stroke key={index} points={points} color={colors['pad-ink']} />
              ))}
            </Svg>
          )}
        </View>
      </View>
      {strokes.length > 0 && (
        <View className="absolute right-4 top-4">
          <LinkButton label={t('actions.clear')} onPress={() => replaceStrokes([])} />
        </View>
      )}
    </Card>
  );
}
