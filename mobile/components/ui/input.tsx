import {
  createContext,
  use,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type TextInputProps, type TextStyle } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import { cn } from '@/lib/cn';

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** On a phone, a sheet swaps in its own input, which lifts it above the keyboard. */
export const TextInputContext = createContext<{ Control: ComponentType<NativeInputProps> }>({
  Control: TextInput,
});

export interface InputProps extends NativeInputProps {
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

// A style, since the sheet's input takes no classes. The frame shows focus in place of an outline.
const CONTROL_STYLE: TextStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  paddingVertical: 10,
  fontSize: 16,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

export const Input = ({
  invalid,
  leading,
  trailing,
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement => {
  const { Control } = use(TextInputContext);
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const ring = palette[invalid ? 'destructive-text' : 'primary-text'];

  return (
    <View
      className={cn(
        'flex-row items-center gap-2 rounded-xl border border-input bg-card px-3',
        props.editable === false && 'bg-muted',
        className,
      )}
      style={[
        (focused || invalid) && { borderColor: ring },
        focused && { boxShadow: `0 0 0 1px ${ring}` },
      ]}
    >
      {leading}
      <Control
        aria-invalid={invalid}
        placeholderTextColor={palette['muted-foreground']}
        style={[
          CONTROL_STYLE,
          { color: palette.foreground },
          props.multiline && { minHeight: 96, textAlignVertical: 'top' },
          style,
        ]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
};
