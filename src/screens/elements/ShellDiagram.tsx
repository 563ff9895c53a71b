import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

const DIAGRAM_SIZE = 148;
const NUCLEUS_RADIUS = 10;
const ELECTRON_RADIUS = 3.5;
/** With more shells than this, electrons shrink so that they do not touch. */
const MAX_SPARSE_SHELL_COUNT = 4;
const DENSE_ELECTRON_RADIUS = 2.5;
const OUTER_SHELL_RADIUS = DIAGRAM_SIZE / 2 - ELECTRON_RADIUS;
const MAX_SHELL_SPACING = 36;

/** Positions a circle by polar coordinates, with `angle` in radians clockwise from the top. */
function getCircleStyle(radius: number, distance = 0, angle = 0): ViewStyle {
  return {
    position: 'absolute',
    left: DIAGRAM_SIZE / 2 + distance * Math.sin(angle) - radius,
    top: DIAGRAM_SIZE / 2 - distance * Math.cos(angle) - radius,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
  };
}

function listElectronAngles(electronCount: number): number[] {
  return Array.from({ length: electronCount }, (_, index) => (2 * Math.PI * index) / electronCount);
}

interface ShellDiagramProps {
  /** The electron count of each shell, innermost first. */
  occupancy: readonly number[];
  color: string;
}

export function ShellDiagram({ occupancy, color }: ShellDiagramProps): ReactElement {
  const shellCount = occupancy.length;
  const shellSpacing = Math.min(
    MAX_SHELL_SPACING,
    (OUTER_SHELL_RADIUS - NUCLEUS_RADIUS) / shellCount,
  );
  const electronRadius =
    shellCount > MAX_SPARSE_SHELL_COUNT ? DENSE_ELECTRON_RADIUS : ELECTRON_RADIUS;
  const fillStyle = { backgroundColor: color };
  return (
    <View
      accessible
      role="img"
      aria-label={`Electron shell diagram: ${occupancy.join(', ')}`}
      style={styles.diagram}
    >
      <View style={[getCircleStyle(NUCLEUS_RADIUS), fillStyle]} />
      {occupancy.map((electronCount, shellIndex) => {
        const shellRadius = NUCLEUS_RADIUS + (shellIndex + 1) * shellSpacing;
        return (
          <View key={shellIndex} style={StyleSheet.absoluteFill}>
            <View style={[getCircleStyle(shellRadius), styles.shell, { borderColor: color }]} />
            {listElectronAngles(electronCount).map(angle => (
              <View
                key={angle}
                style={[getCircleStyle(electronRadius, shellRadius, angle), fillStyle]}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { width: DIAGRAM_SIZE, height: DIAGRAM_SIZE },
  shell: { borderWidth: 1, opacity: 0.35 },
});
