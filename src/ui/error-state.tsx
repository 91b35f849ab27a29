import type { ReactElement } from 'react';

import { Banner } from './banner';
import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  message: string;
  title?: string;
  retryLabel: string;
  onRetry: () => void;
  isRetrying?: boolean;
  /** For one section that failed while the rest of the screen works. */
  isCompact?: boolean;
}

export function ErrorState({
  message,
  title,
  retryLabel,
  onRetry,
  isRetrying = false,
  isCompact = false,
}: ErrorStateProps): ReactElement {
  if (isCompact) {
    return (
      <Banner
        title={title}
        message={message}
        icon="cloud-alert-outline"
        action={{ label: retryLabel, onPress: onRetry }}
        isActionLoading={isRetrying}
      />
    );
  }
  return (
    <EmptyState
      mood="sad"
      title={title ?? message}
      message={title === undefined ? undefined : message}
    >
      <Button
        label={retryLabel}
        icon="refresh"
        variant="secondary"
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
