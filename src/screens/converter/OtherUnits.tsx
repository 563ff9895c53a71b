import { memo, useState, type ReactElement } from 'react';
import { getUnit, listUnitsInCategory } from '../../api/catalog';
import { convertUnit } from '../../api/units';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { FullValueSheet } from '../../components/math/FullValueSheet';
import { createResultValue, type ResultValue } from '../../components/math/resultValues';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import type { UnitPair } from './categories';

/** Lists `value` in each unit of its category other than the two selected ones. */
export const OtherUnits = memo(function OtherUnits({
  value,
  fromUnitId,
  toUnitId,
}: UnitPair & { value: number }): ReactElement | null {
  const format = useNumberFormat();
  const [openValue, setOpenValue] = useState<ResultValue>();
  const rows = listUnitsInCategory(getUnit(fromUnitId).category).flatMap(unit => {
    const conversion = convertUnit(value, fromUnitId, unit.id);
    if (conversion.status !== 'ok' || unit.id === fromUnitId || unit.id === toUnitId) return [];
    return [
      { unit, result: createResultValue({ value: conversion.value, unitId: unit.id }, format) },
    ];
  });
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeader title="Also equal to" />
      <RowCard>
        {rows.map(({ unit, result }) => (
          <ListRow
            key={unit.id}
            title={unit.name}
            titleVariant="body"
            titleColor="onSurfaceVariant"
            value={result.text}
            accessibilityHint="Shows the full value"
            onPress={() => setOpenValue(result)}
            onLongPress={() => setOpenValue(result)}
          />
        ))}
      </RowCard>
      {openValue && (
        <FullValueSheet values={[openValue]} onDismiss={() => setOpenValue(undefined)} />
      )}
    </>
  );
});
