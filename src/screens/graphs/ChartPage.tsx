import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import chartPage from '../../../generated/chartPage.json';
import type { PlotColour } from '../../api/storage';
import { BundledPage } from '../../components/math/BundledPage';
import type { ChartPageData, ChartPageEvent } from '../../components/math/pageMessages';
import { useAnnouncement } from '../../components/providers/useAnnouncement';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { useTheme } from '../../components/theme/theme';
import { TYPOGRAPHY } from '../../components/theme/tokens';
import {
  changeViewport,
  getTracedPoint,
  panChart,
  stepTrace,
  tracePoint,
  type ChartState,
} from './chartState';
import { createMarker, describeChart, describeMarker } from './descriptions';
import { containsValue } from '../../components/math/viewport';

/** As a fraction of the viewport. */
const PAN_STEP = 0.5;

/** The screen reader's alternatives to tapping and dragging, by label. */
const GESTURE_ACTIONS: Record<string, (state: ChartState) => ChartState> = {
  'Read next point': state => stepTrace(state, 1),
  'Read previous point': state => stepTrace(state, -1),
  'Move left': state => panChart(state, -PAN_STEP, 0),
  'Move right': state => panChart(state, PAN_STEP, 0),
  'Move up': state => panChart(state, 0, PAN_STEP),
  'Move down': state => panChart(state, 0, -PAN_STEP),
};
const ACCESSIBILITY_ACTIONS = Object.keys(GESTURE_ACTIONS).map(name => ({ name, label: name }));

interface ChartPageProps {
  state: ChartState;
  colour: PlotColour;
  height: number;
  /** True while `state` no longer matches the form. The curve is then grey and ignores touches. */
  isStale: boolean;
  updateState: (update: (state: ChartState) => ChartState) => void;
  onFailure: () => void;
}

/** Connects `state` to the bundled chart page, which fills the parent. */
export function ChartPage({
  state,
  colour,
  height,
  isStale,
  updateState,
  onFailure,
}: ChartPageProps): ReactElement {
  const { colors, accents, fontScale } = useTheme();
  const format = useNumberFormat();
  const [acknowledgedReportId, setAcknowledgedReportId] = useState(0);
  const tracedPoint = isStale ? undefined : getTracedPoint(state);
  const marker = tracedPoint && createMarker(tracedPoint, format);
  const summary = isStale ? undefined : describeChart(state, format);
  const isMarkerInView = marker && containsValue(state.viewport.x, marker.x);
  useAnnouncement(isMarkerInView ? describeMarker(marker, format) : summary);

  const data: ChartPageData = {
    segments: state.segments,
    initialViewport: state.initialViewport,
    viewport: state.viewport,
    acknowledgedReportId,
    marker,
    decimalSeparator: format.decimalSeparator,
    fontSize: TYPOGRAPHY.caption.fontSize * fontScale,
    colors: {
      curve: isStale ? colors.outline : accents[colour].foreground,
      grid: colors.outlineVariant,
      axis: isStale ? colors.outlineVariant : colors.outline,
      label: colors.onSurfaceVariant,
      surface: colors.surface,
      tooltip: colors.onSurface,
    },
  };

  function handleEvent(event: ChartPageEvent): void {
    if (event.type === 'tapped') {
      updateState(current => tracePoint(current, event.x));
    } else {
      updateState(current => changeViewport(current, event.viewport));
      setAcknowledgedReportId(event.reportId);
    }
  }

  return (
    <View
      accessible={!isStale}
      role="img"
      aria-label={summary}
      aria-hidden={isStale}
      collapsable={false}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={event => updateState(GESTURE_ACTIONS[event.nativeEvent.actionName])}
      style={[StyleSheet.absoluteFill, isStale && styles.stale]}
    >
      <BundledPage<ChartPageEvent>
        html={chartPage.html}
        data={data}
        height={height}
        capturesTouches
        onEvent={handleEvent}
        onFailure={onFailure}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stale: { pointerEvents: 'none' } });
