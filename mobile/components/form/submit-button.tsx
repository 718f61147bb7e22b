import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress'> {
  form: { submit: () => Promise<void>; submitting: boolean };
}

export const SubmitButton = ({ form, ...props }: SubmitButtonProps): ReactElement => (
  <Button size="lg" loading={form.submitting} onPress={form.submit} {...props} />
);
