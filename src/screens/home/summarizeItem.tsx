import type { ReactElement } from 'react';
import {
  findBody,
  findConstant,
  findElement,
  findFormula,
  findGreekLetter,
  findUnit,
  type ItemKind,
  type ItemReference,
} from '../../api/catalog';
import type { DecimalSeparator } from '../../api/expression';
import { BodyPicture } from '../../components/catalog/BodyPicture';
import { describeBody } from '../../components/catalog/describeBody';
import { CATEGORY_APPEARANCES } from '../../components/catalog/elementCategories';
import { formatConstantValue } from '../../api/units';
import { Badge } from '../../components/layout/Badge';
import { FormulaImage } from '../../components/math/FormulaImage';

interface ItemSummary {
  title: string;
  caption?: string;
  picture: ReactElement;
}

const SUMMARIZERS: Record<
  ItemKind,
  (id: string, separator: DecimalSeparator) => ItemSummary | undefined
> = {
  formula: id => {
    const formula = findFormula(id);
    return (
      formula && {
        title: formula.name,
        picture: <FormulaImage formulaId={id} maxHeight={40} />,
      }
    );
  },
  constant: (id, separator) => {
    const constant = findConstant(id);
    return (
      constant && {
        title: constant.name,
        caption: formatConstantValue(constant, separator),
        picture: <Badge accent="amber" symbol={constant.symbol} />,
      }
    );
  },
  element: id => {
    const element = findElement(id);
    return (
      element && {
        title: element.name,
        caption: `Element ${element.atomicNumber} · ${CATEGORY_APPEARANCES[element.category].label}`,
        picture: (
          <Badge
            accent={CATEGORY_APPEARANCES[element.category].accent}
            symbol={element.symbol}
            isUpright
          />
        ),
      }
    );
  },
  body: id => {
    const body = findBody(id);
    return (
      body && {
        title: body.name,
        caption: describeBody(body),
        picture: <BodyPicture bodyId={id} />,
      }
    );
  },
  'greek-letter': id => {
    const letter = findGreekLetter(id);
    return (
      letter && {
        title: letter.name,
        caption: `${letter.upper} ${letter.lower} · ${letter.uses[0] ?? 'Greek letter'}`,
        picture: <Badge accent="cyan" symbol={letter.lower} />,
      }
    );
  },
  unit: id => {
    const unit = findUnit(id);
    return (
      unit && {
        title: unit.name[0].toUpperCase() + unit.name.slice(1),
        caption: unit.label,
        picture: <Badge accent="teal" icon="swap-horizontal" />,
      }
    );
  },
};

/** Returns undefined for a stored reference whose item has left the catalogue. */
export function summarizeItem(
  { kind, id }: ItemReference,
  separator: DecimalSeparator,
): ItemSummary | undefined {
  return SUMMARIZERS[kind](id, separator);
}
