import * as AlertDialog from '@rn-primitives/alert-dialog';
import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, TextInput, View } from 'react-native';

import { Button } from '@/components/ui/button';
import type { Question } from '@/components/ui/confirm';
import { Field } from '@/components/ui/field';
import { Input, TextInputContext } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { useSinglePress } from '@/hooks/use-single-press';
import { errorMessage } from '@/lib/error-message';

export interface ConfirmDialogProps {
  question: Question;
  /** A sheet takes Escape itself, and would otherwise close on the same key press. */
  inSheet: boolean;
}

const PLAIN_INPUT = { Control: TextInput };

const Answers = ({ input, answer, ...question }: Question): ReactElement => {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  const { press: accept, busy } = useSinglePress(async () => {
    const text = input?.secret ? typed : typed.trim();
    if (input && text === '') return setError('Fill this in to go on');
    try {
      await input?.submit?.(text);
      answer(text);
    } catch (failure) {
      setError(errorMessage(failure));
    }
  });

  return (
    <>
      {input && (
        <Field label={input.label} error={error} className="mt-2">
          <Input
            autoFocus
            aria-label={input.label}
            placeholder={input.placeholder}
            secureTextEntry={input.secret}
            autoCapitalize={input.secret ? 'none' : 'sentences'}
            maxLength={input.maxLength}
            invalid={!!error}
            value={typed}
            onChangeText={(text) => {
              setTyped(text);
              setError(undefined);
            }}
            onSubmitEditing={accept}
          />
        </Field>
      )}
      <View className="mt-3 flex-row flex-wrap-reverse gap-2">
        <Button
          variant="secondary"
          className="grow"
          label={question.cancelLabel ?? 'Cancel'}
          disabled={busy}
          onPress={() => answer(null)}
        />
        <Button
          variant={question.destructive ? 'destructive' : 'primary'}
          className="grow"
          label={question.confirmLabel}
          loading={busy}
          onPress={accept}
        />
      </View>
    </>
  );
};

export const ConfirmDialog = ({ question, inSheet }: ConfirmDialogProps): ReactElement => (
  <AlertDialog.Root open onOpenChange={() => question.answer(null)} asChild>
    <View className="absolute inset-0 bg-black/60">
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}
      >
        <AlertDialog.Content
          className="w-[90%] max-w-md gap-2 rounded-2xl border border-border bg-card p-5 web:outline-none"
          onOpenAutoFocus={(event) => (event.currentTarget as HTMLElement).focus()}
          onEscapeKeyDown={(event) => inSheet && event.preventDefault()}
        >
          <AlertDialog.Title className="text-xl font-semibold text-foreground">
            {question.title}
          </AlertDialog.Title>
          {!!question.message && (
            <AlertDialog.Description asChild>
              <Text className="text-muted-foreground">{question.message}</Text>
            </AlertDialog.Description>
          )}
          <TextInputContext value={PLAIN_INPUT}>
            <Answers key={question.id} {...question} />
          </TextInputContext>
        </AlertDialog.Content>
      </KeyboardAvoidingView>
    </View>
  </AlertDialog.Root>
);
