import { useState, type ReactNode, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fonts, sizes } from '@/theme/metrics';
import { themedStyles, usePalette, useScheme } from '@/theme/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { FieldFrame, useFieldBox, type FieldFrameProps } from './FieldFrame';
import { useAboveKeyboard } from './FormScroll';

type InputProps = Omit<TextInputProps, 'style'> & {
  label: string;
  icon?: IconName;
  aside?: ReactNode;
  wrong?: boolean;
  /** A multiline box that is one line high until its text needs more. */
  startsShort?: boolean;
  ref?: Ref<TextInput>;
};

/** The box alone, for a search bar or a composer. Its label is only spoken. */
export function TextBox({
  label,
  icon,
  aside,
  wrong,
  startsShort,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const [focused, setFocused] = useState(false);
  const box = useFieldBox();
  const styles = useStyles();
  const palette = usePalette();
  // iOS scrolls to a one-line field by itself, but not to a taller one.
  const frame = useAboveKeyboard(focused && !!rest.multiline);
  return (
    <View
      ref={frame}
      collapsable={false}
      style={[box.box, focused && !wrong && box.focused, wrong && box.wrong]}
    >
      {icon && <Icon name={icon} size={18} colour="muted" />}
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.muted}
        cursorColor={palette.brandText}
        keyboardAppearance={useScheme()}
        maxFontSizeMultiplier={2}
        style={[
          styles.input,
          rest.multiline && styles.tall,
          startsShort && styles.short,
        ]}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
      {aside}
    </View>
  );
}

type TextFieldProps = InputProps & FieldFrameProps;

export function TextField({ hint, error, grow, ...input }: TextFieldProps) {
  return (
    <FieldFrame label={input.label} hint={hint} error={error} grow={grow}>
      <TextBox wrong={!!error} {...input} />
    </FieldFrame>
  );
}

/** A text field of a form made with `useJoiForm`. */
export function FormTextField<Typed extends FieldValues, Clean>({
  control,
  name,
  ...rest
}: TextFieldProps & {
  control: Control<Typed, unknown, Clean>;
  name: FieldPath<Typed>;
}) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

const useStyles = themedStyles(palette => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    fontSize: 16,
    fontFamily: fonts.regular,
    color: palette.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: {
    minHeight: 96,
    maxHeight: 180,
    paddingVertical: 14,
    textAlignVertical: 'top',
  },
  short: { minHeight: sizes.control - 2, maxHeight: 120 },
}));
