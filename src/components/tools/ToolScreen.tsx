import type { ComponentProps } from 'react';
import { useHost } from '../../hooks/useHost';
import { AppError } from '../../utils/errors';
import { ConnectionBanner } from '../connections/ConnectionBanner';
import { ErrorState, Screen } from '../ui';

interface Props extends ComponentProps<typeof Screen> {
  hostId: string;
  title: string;
}

/** A screen about one host, with its name and connection state. */
export function ToolScreen({ hostId, banner, ...screenProps }: Props) {
  const host = useHost(hostId);
  const { title, onBack } = screenProps;
  if (!host) {
    const error = new AppError('hostNotFound', `No host has ID "${hostId}"`);
    return (
      <Screen title={title} onBack={onBack}>
        <ErrorState title={title} error={error} />
      </Screen>
    );
  }
  return (
    <Screen
      subtitle={host.name}
      {...screenProps}
      banner={
        <>
          <ConnectionBanner hostId={hostId} />
          {banner}
        </>
      }
    />
  );
}
