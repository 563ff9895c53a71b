import type { ReactElement } from 'react';
import { Button } from '../controls/Button';
import { RowCard } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { ScrollContent } from '../layout/ScrollContent';
import { Sheet } from '../layout/Sheet';
import { useCopyText } from '../providers/useCopyText';
import { useTheme } from '../theme/theme';
import type { ResultValue } from './resultValues';
import { SymbolText } from './SymbolText';
import { IconButton } from '../controls/IconButton';

interface FullValueSheetProps {
  values: readonly ResultValue[];
  onDismiss: () => void;
}

export function FullValueSheet({ values, onDismiss }: FullValueSheetProps): ReactElement {
  const { isLargeText } = useTheme();
  const copyText = useCopyText();

  function renderCopyButton(value: ResultValue): ReactElement {
    const label = `Copy ${value.fullText}`;
    function copyValue(): void {
      onDismiss();
      copyText(value.clipboardText);
    }
    if (isLargeText)
      return <IconButton icon="content-copy" color="primary" label={label} onPress={copyValue} />;
    return <Button variant="text" label="Copy" accessibilityLabel={label} onPress={copyValue} />;
  }

  return (
    <Sheet title={values.length > 1 ? 'Full values' : 'Full value'} onDismiss={onDismiss}>
      <ScrollContent>
        <RowCard>
          {values.map((value, index) => (
            <ListRow
              key={index}
              title={value.fullText}
              leading={value.symbol !== undefined && <SymbolText markup={value.symbol} />}
              accessory={renderCopyButton(value)}
            />
          ))}
        </RowCard>
      </ScrollContent>
    </Sheet>
  );
}
