import { memo, useState, type ReactElement } from 'react';
import type { Constant } from '../../api/catalog';
import { formatFullNumber } from '../../api/numbers';
import { ActionSheet, type SheetAction } from '../layout/ActionSheet';
import { Badge } from '../layout/Badge';
import { ListRow } from '../layout/ListRow';
import { useStore } from '../providers/StoreProvider';
import { useCopyText } from '../providers/useCopyText';
import { useNumberFormat } from '../providers/useNumberFormat';
import type { IconName } from '../theme/Icon';
import { FavouriteButton } from './FavouriteButton';
import {
  formatConstantLatex,
  formatConstantValue,
  formatUncertainty,
  formatValueWithUncertainty,
} from '../../api/units';

interface ConstantRowProps {
  constant: Constant;
  /** Symbol markup, where a formula writes the constant differently. */
  symbol?: string;
}

/** Pressing copies the full value; a long press offers the other formats. */
export const ConstantRow = memo(function ConstantRow({
  constant,
  symbol = constant.symbol,
}: ConstantRowProps): ReactElement {
  const store = useStore();
  const copyText = useCopyText();
  const { decimalSeparator } = useNumberFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function createCopyAction(label: string, icon: IconName, text: string): SheetAction {
    function copyConstant(): void {
      copyText(text);
      void store.addRecentItem('constant', constant.id);
    }
    return { label, icon, caption: text, onPress: copyConstant };
  }

  const valueText = formatConstantValue(constant, decimalSeparator);
  const copyValueAction = createCopyAction(
    'Copy value',
    'content-copy',
    formatFullNumber(constant.value, decimalSeparator),
  );
  const actions: SheetAction[] = [
    copyValueAction,
    createCopyAction('Copy with unit', 'ruler', valueText),
    createCopyAction(
      'Copy with uncertainty and unit',
      'plus-minus',
      formatValueWithUncertainty(constant, decimalSeparator),
    ),
    {
      label: 'Copy as LaTeX',
      icon: 'code-braces',
      caption: 'Symbol, value and unit',
      onPress: () => copyText(formatConstantLatex(constant, decimalSeparator), 'as LaTeX'),
    },
  ];

  return (
    <>
      <ListRow
        leading={<Badge accent="amber" symbol={symbol} />}
        title={constant.name}
        subtitle={valueText}
        caption={formatUncertainty(constant, decimalSeparator)}
        accessibilityHint="Copies the value"
        actions={actions}
        onPress={copyValueAction.onPress}
        onLongPress={() => setIsSheetOpen(true)}
        accessory={<FavouriteButton kind="constant" refId={constant.id} name={constant.name} />}
      />
      {isSheetOpen && (
        <ActionSheet
          title={constant.name}
          actions={actions}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});
