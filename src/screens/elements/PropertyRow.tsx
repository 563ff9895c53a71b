import type { ReactElement } from 'react';
import { ListRow } from '../../components/layout/ListRow';
import type { Property } from '../../components/layout/PropertyGrid';
import { useCopyText } from '../../components/providers/useCopyText';

/** Pressing the row copies its value, if it has one. */
export function PropertyRow({ label, text, caption, clipboardText }: Property): ReactElement {
  const copyText = useCopyText();
  const hasValue = clipboardText !== undefined;
  return (
    <ListRow
      title={label}
      titleVariant="body"
      titleColor="onSurfaceVariant"
      caption={caption}
      value={text}
      valueVariant={hasValue ? 'label' : 'body'}
      accessibilityHint="Copies the value"
      onPress={hasValue ? () => copyText(clipboardText) : undefined}
    />
  );
}
