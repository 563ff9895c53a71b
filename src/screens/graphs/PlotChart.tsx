import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PlotColour } from '../../api/storage';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { ChartFailure, ChartNotice } from './ChartMessages';
import { ChartPage } from './ChartPage';
import { createChartState } from './chartState';
import { ChartToolbar } from './ChartToolbar';
import { describeValues, NO_REAL_POINT_MESSAGE } from './descriptions';
import { isSameCurve, type Curve } from './plotForm';
import { clampValue } from '../../components/math/viewport';

/** The height of the rest of the editor at the default text size. */
const RESERVED_HEIGHT = 408;
const MIN_CHART_HEIGHT = 240;
const MAX_CHART_HEIGHT = 560;

interface PlotChartProps {
  /** Undefined while the form is invalid. */
  curve: Curve | undefined;
  colour: PlotColour;
  /** Shown while `curve` is undefined. */
  missingCurveMessage: string;
  isExpressionEmpty: boolean;
  onFillExample: () => void;
}

function useChartHeight(): number {
  const { height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  return clampValue(height - top - bottom - RESERVED_HEIGHT, MIN_CHART_HEIGHT, MAX_CHART_HEIGHT);
}

/** The live chart. It keeps the last valid curve while an expression is being typed. */
export function PlotChart({
  curve,
  colour,
  missingCurveMessage,
  isExpressionEmpty,
  onFillExample,
}: PlotChartProps): ReactElement {
  const format = useNumberFormat();
  const height = useChartHeight();
  const [hasPageFailed, setHasPageFailed] = useState(false);
  const [state, setState] = useState(() => createChartState(curve));
  const isStale = curve === undefined;

  const curveToDraw = isStale && !isExpressionEmpty ? state.curve : curve;
  // Resets `state` during render when the curve changes, so that no frame shows the previous curve.
  if (!isSameCurve(curveToDraw, state.curve)) setState(createChartState(curveToDraw));

  if (hasPageFailed) {
    return (
      <ChartFailure
        description={isStale ? missingCurveMessage : describeValues(state, format)}
        onRetry={() => setHasPageFailed(false)}
      />
    );
  }

  return (
    <Card>
      <View style={{ minHeight: height }}>
        <ChartPage
          state={state}
          colour={colour}
          height={height}
          isStale={isStale}
          updateState={setState}
          onFailure={() => setHasPageFailed(true)}
        />
        {isStale && (
          <ChartNotice message={missingCurveMessage}>
            {isExpressionEmpty && (
              <Button
                variant="tonal"
                icon="lightbulb-outline"
                label="Try an example"
                onPress={onFillExample}
              />
            )}
          </ChartNotice>
        )}
        {!isStale && state.segments.length === 0 && <ChartNotice message={NO_REAL_POINT_MESSAGE} />}
      </View>
      <ChartToolbar state={state} isDisabled={isStale} updateState={setState} />
    </Card>
  );
}
