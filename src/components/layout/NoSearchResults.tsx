import type { ReactElement } from 'react';
import { useAnnouncement } from '../providers/useAnnouncement';
import { EmptyState } from './EmptyState';

interface NoSearchResultsProps {
  /** Suggests what to type instead. */
  message: string;
  onClear: () => void;
}

export function NoSearchResults({ message, onClear }: NoSearchResultsProps): ReactElement {
  const title = 'No matches';
  useAnnouncement(title);
  return (
    <EmptyState
      picture="magnify"
      title={title}
      message={message}
      action={{ label: 'Clear search', variant: 'tonal', onPress: onClear }}
    />
  );
}
