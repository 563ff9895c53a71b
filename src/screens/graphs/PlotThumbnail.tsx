import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Plot } from '../../api/storage';
import { Icon } from '../../components/theme/Icon';
import { useTheme } from '../../components/theme/theme';
import { radius } from '../../components/theme/tokens';
import {
  listThumbnailStrokes,
  THUMBNAIL_HEIGHT,
  THUMBNAIL_WIDTH,
  type Stroke,
} from './thumbnailStrokes';

const STROKE_WIDTH = 2;

function getStrokeStyle({ center, length, angle }: Stroke): ViewStyle {
  // The round ends overlap those of the adjacent strokes.
  const width = length + STROKE_WIDTH;
  return {
    width,
    // Unlike `left` and `top`, a translation is not rounded to whole pixels.
    transform: [
      { translateX: center.x - width / 2 },
      { translateY: center.y - STROKE_WIDTH / 2 },
      { rotate: `${angle.toFixed(3)}rad` },
    ],
  };
}

export const PlotThumbnail = memo(function PlotThumbnail({ plot }: { plot: Plot }): ReactElement {
  const { foreground, tint } = useTheme().accents[plot.colour];
  const strokes = listThumbnailStrokes(plot);
  return (
    <View aria-hidden style={[styles.thumbnail, { backgroundColor: tint }]}>
      {strokes.length === 0 && <Icon name="function-variant" accent={plot.colour} />}
      {strokes.map((stroke, index) => (
        <View
          key={index}
          style={[styles.stroke, { backgroundColor: foreground }, getStrokeStyle(stroke)]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
  },
  stroke: {
    position: 'absolute',
    top: 0,
    left: 0,
    height: STROKE_WIDTH,
    borderRadius: STROKE_WIDTH / 2,
  },
});
