import type { ReactElement } from 'react';
import { getUnit, type Unit } from '../../api/catalog';
import { formatNumber, type NumberFormat } from '../../api/numbers';
import { convertUnit } from '../../api/units';
import { getUnitLabel } from '../catalog/getUnitLabel';
import { ListRow } from '../layout/ListRow';
import { useNumberFormat } from '../providers/useNumberFormat';
import { Icon } from '../theme/Icon';
import { FilterSheet } from './FilterSheet';

interface UnitSheetProps {
  title: string;
  unitIds: readonly string[];
  selectedUnitId: string;
  /** Values in the selected unit. Each row shows them converted to its own unit. */
  values?: readonly number[];
  onSelect: (unitId: string) => void;
  onDismiss: () => void;
}

function formatConversion(
  value: number,
  fromUnitId: string,
  toUnitId: string,
  format: NumberFormat,
): string {
  const conversion = convertUnit(value, fromUnitId, toUnitId);
  return conversion.status === 'ok' ? formatNumber(conversion.value, format) : 'Out of range';
}

export function UnitSheet({
  title,
  unitIds,
  selectedUnitId,
  values,
  onSelect,
  onDismiss,
}: UnitSheetProps): ReactElement {
  const format = useNumberFormat();

  function renderUnit(unit: Unit): ReactElement {
    const isSelected = unit.id === selectedUnitId;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        isHighlighted={isSelected}
        leading={
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'primary' : 'outline'}
          />
        }
        title={getUnitLabel(unit)}
        caption={unit.name}
        value={values
          ?.map(value => formatConversion(value, selectedUnitId, unit.id, format))
          .join('\n')}
        onPress={() => {
          onDismiss();
          onSelect(unit.id);
        }}
      />
    );
  }

  return (
    <FilterSheet
      title={title}
      sections={[{ title: '', items: unitIds.map(getUnit) }]}
      getKey={unit => unit.id}
      getFilterText={unit => `${unit.label} ${unit.id} ${unit.name}`}
      renderItem={renderUnit}
      onDismiss={onDismiss}
    />
  );
}
