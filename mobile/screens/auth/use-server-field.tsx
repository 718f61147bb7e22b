import { AppError } from '@billiard-club/core';
import { useState, type ReactNode } from 'react';

import { Field } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import { readServerAddress } from '@/lib/server-address';
import { CAN_CHOOSE_SERVER, serverAddress, useServerStore } from '@/stores/server-store';

const LABEL = 'Server address';

interface ServerField {
  /** Nothing on the web, where the page's own server is the only one. */
  field: ReactNode;
  /** Points the app at the typed address, or throws why it cannot be used. */
  apply: () => void;
}

export const useServerField = (): ServerField => {
  const [typed, setTyped] = useState(serverAddress);
  const [error, setError] = useState<string>();

  const apply = (): void => {
    if (!CAN_CHOOSE_SERVER) return;
    const reading = readServerAddress(typed);
    setError('problem' in reading ? reading.problem : undefined);
    if ('problem' in reading) throw new AppError('invalid', 'Check the server address');
    useServerStore.setState({ chosen: reading.value });
  };

  const field = CAN_CHOOSE_SERVER && (
    <Field label={LABEL} hint="Where your club's server runs. The owner knows it." error={error}>
      <Input
        aria-label={LABEL}
        placeholder="192.168.1.20:8080"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        invalid={!!error}
        value={typed}
        onChangeText={setTyped}
      />
    </Field>
  );

  return { field, apply };
};
